import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../photos';

function urisOf({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

export const devicePhotoPicker: PhotoPicker = {
  async fromCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? urisOf(await ImagePicker.launchCameraAsync()) : 'denied';
  },
  async fromLibrary(most) {
    // To the picker, a limit of 0 means no limit.
    if (most < 1) return [];
    const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
    return urisOf(await ImagePicker.launchImageLibraryAsync(options));
  },
  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) throw new Error(result.message);
    return result ? urisOf(result) : [];
  },
  discard(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
