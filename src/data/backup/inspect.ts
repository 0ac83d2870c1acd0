import type { Settings } from '@/lib/settings';
import type { PickedFile, Sha256 } from '@/services/documents';

import { type Archive, BackupRefusal, openArchive } from './archive';
import { bakesSchema, recipesSchema, settingsSchema } from './schemas';

/** A backup that has been read from end to end and found whole. */
export interface Backup {
  archive: Archive;
  settings: Settings;
  ids: Record<'recipe' | 'bake' | 'photo', Set<string>>;
  /** The bakes that the baker has said something of. */
  judgedIds: Set<string>;
}

export async function inspectBackup(file: PickedFile, sha256: Sha256): Promise<Backup> {
  const archive = await openArchive(file, sha256);
  const settings = await archive.readJson('settings.json', settingsSchema);
  const ids: Backup['ids'] = { recipe: new Set(), bake: new Set(), photo: new Set() };

  const judgedIds = new Set<string>();

  function note(table: keyof Backup['ids'], id: string): void {
    if (ids[table].has(id)) throw new BackupRefusal('damaged', `${table} ${id}`);
    ids[table].add(id);
  }

  for (const name of archive.namesIn('recipes')) {
    for (const recipe of await archive.readJson(name, recipesSchema)) note('recipe', recipe.id);
  }
  for (const name of archive.namesIn('bakes')) {
    for (const { bake, log, photos } of await archive.readJson(name, bakesSchema)) {
      if (!ids.recipe.has(bake.recipeId))
        throw new BackupRefusal('damaged', `recipe ${bake.recipeId}`);
      note('bake', bake.id);
      if (log && (log.rating || log.notes || log.tags.length > 0)) judgedIds.add(bake.id);
      for (const photo of photos) note('photo', photo.id);
    }
  }
  for (const name of archive.namesIn('photos')) await archive.read(name);

  return { archive, settings, ids, judgedIds };
}
