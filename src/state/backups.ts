import { BackupRefusal } from '@/data/backup/archive';
import { type Backup, inspectBackup } from '@/data/backup/inspect';
import {
  missingFiles,
  missingIds,
  missingVerdictIds,
  restoreFiles,
  restoreRecords,
} from '@/data/backup/restore';
import { writeBackup } from '@/data/backup/write';
import { findSettings } from '@/data/settings';
import { t } from '@/i18n';
import { causeOf } from '@/lib/errors';
import { photoFileName } from '@/lib/log/photos';
import { localTime } from '@/lib/time';
import type { Services } from '@/services';
import type { PickedFile } from '@/services/documents';
import type { Sql } from '@/services/sql';

import type { Album } from './album';
import type { Messages } from './messages';
import type { OpenBakes } from './openBakes';
import type { Preferences } from './preferences';
import type { Storage } from './storage';

export type Tally = Record<'recipes' | 'bakes' | 'photos', number>;

/** A checked backup, waiting for the baker's word. One of its two functions is to be called. */
export interface RestoreOffer {
  createdAt: number;
  holds: Tally;
  adds: Tally;
  accept(): Promise<void>;
  decline(): void;
}

export interface Backups {
  export(): Promise<void>;
  /** Null if the baker picks nothing, or has been told why the file is refused. */
  pick(): Promise<RestoreOffer | null>;
}

interface Needs {
  services: Services;
  storage: Storage;
  messages: Messages;
  album: Album;
  bakes: OpenBakes;
  preferences: Preferences;
}

/** The photos whose files a backup has. A phone that had lost a file couldn't put it in. */
function picturesIn({ ids, archive }: Backup): string[] {
  return [...ids.photo].filter((id) => archive.has(`photos/${photoFileName(id)}`));
}

export function createBackups({
  services,
  storage,
  messages,
  album,
  bakes,
  preferences,
}: Needs): Backups {
  const { documents, photoFolder, clock } = services;

  function report(job: 'export' | 'restore', error: unknown): null {
    const cause = causeOf(error);
    const why =
      error instanceof BackupRefusal
        ? t(`backup.refused.${error.reason}`, { cause })
        : `(${cause})`;
    messages.show(`${t(`backup.failed.${job}`)} ${why}`);
    return null;
  }

  async function additions(sql: Sql, backup: Backup): Promise<Tally> {
    const rows = await missingIds(sql, backup, 'photo');
    const files = new Set(missingFiles(backup, photoFolder));
    return {
      recipes: (await missingIds(sql, backup, 'recipe')).size,
      bakes:
        (await missingIds(sql, backup, 'bake')).size + (await missingVerdictIds(sql, backup)).size,
      photos: picturesIn(backup).filter((id) => rows.has(id) || files.has(photoFileName(id)))
        .length,
    };
  }

  async function restore(backup: Backup): Promise<void> {
    await album.withFiles([...backup.ids.photo].map(photoFileName), async () => {
      await restoreFiles(backup, photoFolder);
      let settings = preferences.store.getState();
      const saved = await bakes.receive(async (sql) => {
        await restoreRecords(sql, backup, services.newId);
        settings = await findSettings(sql);
      });
      if (!saved) return;
      preferences.store.setState(settings);
      messages.show(t('backup.restored'));
    });
  }

  async function offer(file: PickedFile): Promise<RestoreOffer> {
    const backup = await inspectBackup(file, services.sha256);
    const { recipe, bake } = backup.ids;
    return {
      createdAt: backup.archive.createdAt,
      holds: { recipes: recipe.size, bakes: bake.size, photos: picturesIn(backup).length },
      adds: await storage.read((sql) => additions(sql, backup)),
      async accept() {
        await restore(backup).catch((error) => report('restore', error));
        file.close();
      },
      decline: file.close,
    };
  }

  return {
    async export() {
      const name = `loafclock-${localTime(clock.now(), clock.timeZone()).toISODate()}.zip`;
      await documents
        .share(name, (append) => writeBackup(append, storage, services))
        .catch((error) => report('export', error));
    },
    async pick() {
      messages.dismiss();
      let file: PickedFile | null = null;
      try {
        file = await documents.pick();
        return file && (await offer(file));
      } catch (error) {
        file?.close();
        return report('restore', error);
      }
    },
  };
}
