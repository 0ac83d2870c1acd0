/** A restore adds what the phone lacks. It overwrites nothing and deletes nothing. */
import { filesOf, photoFileName } from '@/lib/log/photos';
import type { PhotoFolder } from '@/services/photos';
import type { Sql } from '@/services/sql';

import { saveBakes } from '../bakes';
import { listBlankLogIds, saveLogs } from '../logs';
import { savePhotos } from '../photos';
import { saveRecipe } from '../recipes';
import { listIds } from '../rows';
import { saveSettings } from '../settings';
import type { Backup } from './inspect';
import { bakesSchema, recipesSchema } from './schemas';

export async function missingIds(
  sql: Sql,
  backup: Backup,
  table: keyof Backup['ids'],
): Promise<Set<string>> {
  const present = new Set(await listIds(sql, table));
  return new Set([...backup.ids[table]].filter((id) => !present.has(id)));
}

/** Bakes that are on the phone with an empty log, and in the backup with a filled one. */
export async function missingVerdictIds(sql: Sql, backup: Backup): Promise<Set<string>> {
  return new Set((await listBlankLogIds(sql)).filter((id) => backup.judgedIds.has(id)));
}

/** A file's name is made from its photo's id, never taken from a path in the archive. */
export function missingFiles({ archive, ids }: Backup, folder: PhotoFolder): string[] {
  const names = [...ids.photo]
    .map(photoFileName)
    .flatMap(filesOf)
    .map(({ name }) => name);
  return names.filter((name) => archive.has(`photos/${name}`) && !folder.has(name));
}

export async function restoreFiles(backup: Backup, folder: PhotoFolder): Promise<void> {
  for (const name of missingFiles(backup, folder)) {
    await folder.write(name, await backup.archive.read(`photos/${name}`));
  }
}

export async function restoreRecords(sql: Sql, backup: Backup, newId: () => string): Promise<void> {
  const { archive, settings } = backup;
  const isAppEmpty = (await listIds(sql, 'recipe')).length === 0;
  if (isAppEmpty) await saveSettings(sql, settings);

  const recipeIds = await missingIds(sql, backup, 'recipe');
  for (const name of archive.namesIn('recipes')) {
    for (const recipe of await archive.readJson(name, recipesSchema)) {
      if (recipeIds.has(recipe.id)) await saveRecipe(sql, recipe, newId);
    }
  }

  const bakeIds = await missingIds(sql, backup, 'bake');
  const verdictIds = await missingVerdictIds(sql, backup);
  const photoIds = await missingIds(sql, backup, 'photo');
  for (const name of archive.namesIn('bakes')) {
    const batch = await archive.readJson(name, bakesSchema);
    await saveBakes(
      sql,
      batch.map(({ bake }) => bake).filter(({ id }) => bakeIds.has(id)),
    );
    await saveLogs(
      sql,
      batch.flatMap(({ bake, log }) =>
        log && (bakeIds.has(bake.id) || verdictIds.has(bake.id)) ? { bake, log } : [],
      ),
    );
    for (const { bake, photos } of batch)
      await savePhotos(
        sql,
        bake.id,
        photos.filter(({ id }) => photoIds.has(id)),
      );
  }
}
