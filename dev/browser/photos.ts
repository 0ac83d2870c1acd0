import { encodeJpeg } from '@/services/device/encodeJpeg';
import type { PhotoFolder, PhotoPicker } from '@/services/photos';

import { dials } from './dials';
import { chooseFiles } from './documents';

const cache = caches.open('loafclock-photos');
/** An object URL for each stored file, since `uriOf` has to answer at once. */
const urls = new Map<string, string>();

export async function loadPhotoFolder(): Promise<void> {
  const stored = await cache;
  for (const request of await stored.keys()) {
    const blob = await (await stored.match(request))?.blob();
    if (blob) urls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }
}

async function store(name: string, blob: Blob): Promise<void> {
  await (await cache).put(`/${name}`, new Response(blob));
  urls.set(name, URL.createObjectURL(blob));
}

const uriOf = (name: string): string => urls.get(name) ?? 'data:image/jpeg,';

export const browserPhotoFolder: PhotoFolder = {
  async addJpeg(sourceUri, { name, longestSide }) {
    const { uri, width, height } = await encodeJpeg(sourceUri, longestSide);
    await store(name, await (await fetch(uri)).blob());
    return { width, height };
  },
  uriOf,
  has: (name) => urls.has(name),
  read: async (name) => (await fetch(uriOf(name))).bytes(),
  write: (name, bytes) => store(name, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' })),
  async remove(name) {
    await (await cache).delete(`/${name}`);
    urls.delete(name);
  },
};

async function choosePictures(most: number): Promise<string[]> {
  const files = await chooseFiles({ accept: 'image/*', multiple: most > 1 });
  return files.map((file) => URL.createObjectURL(file));
}

export const browserPhotoPicker: PhotoPicker = {
  fromCamera: async () => (dials.getState().isCameraDenied ? 'denied' : choosePictures(1)),
  fromLibrary: choosePictures,
  recover: async () => [],
  discard: (uri) => URL.revokeObjectURL(uri),
};
