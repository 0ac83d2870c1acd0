/** The phone's file and photo adapters, over Expo's own stand-ins for its native modules. */
import * as ImagePicker from 'expo-image-picker';

import { deviceDocuments } from '@/services/device/documents';
import { devicePhotoFolder } from '@/services/device/photoFolder';
import { devicePhotoPicker } from '@/services/device/photoPicker';

let mockSharedUri;
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => (mockSharedUri = uri) }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: mockSharedUri }] }),
}));
jest.mock('expo-image-picker');

it('reads any part of a file that it wrote piece by piece', async () => {
  await deviceDocuments.share('backup.zip', async (append) =>
    [
      [1, 2],
      [3, 4],
    ].forEach((piece) => append(Uint8Array.from(piece))),
  );

  const file = await deviceDocuments.pick();

  expect([file.size, ...(await file.read(1, 2))]).toEqual([4, 2, 3]);
});

it('keeps a photo under the documents folder', async () => {
  await devicePhotoFolder.write('a.jpg', Uint8Array.of(7));

  expect(devicePhotoFolder.uriOf('a.jpg')).toMatch(/document\/photos\/a\.jpg$/);
  expect([...(await devicePhotoFolder.read('a.jpg'))]).toEqual([7]);
});

it('removes a photo that is already gone without complaint', async () => {
  await expect(devicePhotoFolder.remove('gone.jpg')).resolves.toBeUndefined();
});

it('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoPicker.fromCamera()).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('does not open the library with a limit of 0, which would mean none', async () => {
  expect(await devicePhotoPicker.fromLibrary(0)).toEqual([]);
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
