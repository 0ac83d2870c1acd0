import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Documents } from '../documents';

export const deviceDocuments: Documents = {
  async share(name, fill) {
    // The app that takes the file may read it after the sheet has closed, so it stays until next time.
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    const file = new File(outbox, name);
    file.create({ intermediates: true });

    const handle = file.open(FileMode.WriteOnly);
    try {
      await fill((bytes) => handle.writeBytes(bytes));
    } catch (error) {
      outbox.delete();
      throw error;
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  async pick() {
    // Any type, because apps label a ZIP file in many ways. What is in it is checked afterwards.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        copy.delete();
      },
    };
  },
};
