import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { findStoredBakes } from '@/data/logs';
import { deletePhoto, forgetStrays, listStrays, markStray, savePhotos } from '@/data/photos';
import { endPicking, findPicking, type Picking, savePicking } from '@/data/picking';
import { t } from '@/i18n';
import { causeOf } from '@/lib/errors';
import { filesOf, MOST_PHOTOS, photoFileName } from '@/lib/log/photos';
import type { Services } from '@/services';

import type { Messages } from './messages';
import type { Storage } from './storage';

export type PhotoSource = 'camera' | 'library';

/** Crumb photos. It sees to it that no row is without its file, and no file without its row. */
export interface Album {
  store: StoreApi<{ isCameraDenied: boolean }>;
  add(bakeId: string, source: PhotoSource): Promise<void>;
  /** Adds what was picked while the app was dead. Gives the bake that the baker was logging. */
  recover(): Promise<string | null>;
  remove(photoId: string): Promise<boolean>;
  /** Runs work that writes these files and then their rows. Files left with no row are removed. */
  withFiles(fileNames: string[], work: () => Promise<void>): Promise<void>;
  /** Removes the files of photos that have been deleted. */
  sweep(): Promise<void>;
}

type PickPhotos = (most: number) => Promise<string[] | 'denied'>;

interface Needs {
  services: Services;
  storage: Storage;
  messages: Messages;
}

export function createAlbum({ services, storage, messages }: Needs): Album {
  const { photoPicker, photoFolder, clock, newId } = services;
  const store = createStore(() => ({ isCameraDenied: false }));
  // A sweep must not come between a file and its row.
  const queue = new Mutex();

  async function removeStrays(): Promise<void> {
    try {
      const strays = await storage.read(listStrays);
      if (strays.length === 0) return;
      for (const { name } of strays.flatMap(filesOf)) await photoFolder.remove(name);
      await storage.write((sql) => forgetStrays(sql, strays));
    } catch (error) {
      // They stay listed, and the next launch sweeps again.
      console.warn('Stray photo files were not removed', error);
    }
  }

  function withFiles(fileNames: string[], work: () => Promise<void>): Promise<void> {
    return queue.runExclusive(async () => {
      await storage.write((sql) => markStray(sql, fileNames));
      await work().finally(removeStrays);
    });
  }

  async function roomIn(bakeId: string): Promise<number> {
    const [stored] = await storage.read((sql) => findStoredBakes(sql, [bakeId]));
    return Math.max(MOST_PHOTOS - (stored?.photos.length ?? 0), 0);
  }

  /** Keeps one picture, and in the same transaction notes what is left to keep. */
  async function keep(uri: string, left: Picking): Promise<void> {
    const id = newId();
    const fileUri = photoFileName(id);
    const [picture, thumbnail] = filesOf(fileUri);
    await withFiles([fileUri], async () => {
      const size = await photoFolder.addJpeg(uri, picture);
      await photoFolder.addJpeg(photoFolder.uriOf(fileUri), thumbnail);
      await storage.save(async (sql) => {
        await savePhotos(sql, left.bakeId, [{ id, fileUri, takenAt: clock.now(), ...size }]);
        await savePicking(sql, left);
      });
    });
  }

  function report(error: unknown): void {
    messages.show(t('finish.photos.failed', { cause: causeOf(error) }));
  }

  async function keepPicked(bakeId: string, pick: PickPhotos): Promise<void> {
    const room = await roomIn(bakeId);
    await storage.write((sql) => savePicking(sql, { bakeId, uris: null }));
    const uris = await pick(room);
    store.setState({ isCameraDenied: uris === 'denied' });
    if (uris === 'denied') return;

    // Older Android pickers ignore the limit.
    if (uris.length > room) messages.show(t('finish.photos.tooMany', { most: MOST_PHOTOS }));
    const wanted = uris.slice(0, room);
    await storage.write((sql) => savePicking(sql, { bakeId, uris: wanted }));
    for (const [index, uri] of wanted.entries()) {
      await keep(uri, { bakeId, uris: wanted.slice(index + 1) }).catch(report);
    }
    uris.forEach(photoPicker.discard);
  }

  async function addFrom(bakeId: string, pick: PickPhotos): Promise<void> {
    await keepPicked(bakeId, pick).catch(report);
    // If this fails, the next launch only returns to the bake's log.
    await storage.write(endPicking).catch(console.warn);
  }

  const sweep = (): Promise<void> => queue.runExclusive(removeStrays);

  return {
    store,
    add: (bakeId, source) =>
      addFrom(bakeId, source === 'camera' ? photoPicker.fromCamera : photoPicker.fromLibrary),
    async recover() {
      const picking = await storage.read(findPicking);
      if (!picking) return null;
      const { bakeId, uris } = picking;
      await addFrom(bakeId, async () => uris ?? photoPicker.recover());
      return bakeId;
    },
    remove: (photoId) => storage.save((sql) => deletePhoto(sql, photoId)).finally(sweep),
    withFiles,
    sweep,
  };
}
