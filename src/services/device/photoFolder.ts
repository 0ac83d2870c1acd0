import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFolder } from '../photos';
import { encodeJpeg } from './encodeJpeg';

/** Android's backup rules, in plugins/res/xml, name this folder too. */
const FOLDER = 'photos';

function fileNamed(name: string): File {
  return new File(Paths.document, FOLDER, name);
}

function makeFolder(): void {
  new Directory(Paths.document, FOLDER).create({ idempotent: true });
}

export const devicePhotoFolder: PhotoFolder = {
  async addJpeg(sourceUri, { name, longestSide }) {
    const { uri, width, height } = await encodeJpeg(sourceUri, longestSide);
    makeFolder();
    await new File(uri).move(fileNamed(name));
    return { width, height };
  },
  uriOf: (name) => fileNamed(name).uri,
  has: (name) => fileNamed(name).exists,
  read: (name) => fileNamed(name).bytes(),
  async write(name, bytes) {
    // Written aside and then moved, so that a full disk can't leave half a photo under its name.
    const whole = new File(Paths.cache, name);
    whole.write(bytes);
    makeFolder();
    await whole.move(fileNamed(name), { overwrite: true });
  },
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
};
