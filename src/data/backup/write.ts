import { filesOf } from '@/lib/log/photos';
import type { Services } from '@/services';
import type { Append } from '@/services/documents';
import type { Sql } from '@/services/sql';

import type { Database } from '../database';
import { findStoredBakes } from '../logs';
import { findRecipe } from '../recipes';
import { listIds } from '../rows';
import { findSettings } from '../settings';
import { type ArchiveWriter, createArchive } from './archive';

/** Records go out and come in a few at a time, so that memory doesn't grow with the years. */
const RECORDS_A_FILE = 25;

export async function writeBackup(
  append: Append,
  { read }: Pick<Database, 'read'>,
  { photoFolder, sha256, clock }: Services,
): Promise<void> {
  const archive = createArchive(append, sha256);
  // The records are read in one turn, so that they agree with each other.
  const photoNames = await read((sql) => writeRecords(sql, archive));
  for (const { name } of photoNames.flatMap(filesOf)) {
    if (photoFolder.has(name)) await archive.add(`photos/${name}`, await photoFolder.read(name));
  }
  await archive.finish(clock.now());
}

/** Gives the file names of the photos that the records mention. */
async function writeRecords(sql: Sql, archive: ArchiveWriter): Promise<string[]> {
  await archive.addJson('settings.json', await findSettings(sql));

  for (const [index, ids] of inBatches(await listIds(sql, 'recipe')).entries()) {
    const recipes = await Promise.all(ids.map((id) => findRecipe(sql, id)));
    await archive.addJson(`recipes/${index + 1}.json`, recipes);
  }

  const photoNames: string[] = [];
  for (const [index, ids] of inBatches(await listIds(sql, 'bake')).entries()) {
    const bakes = await findStoredBakes(sql, ids);
    await archive.addJson(`bakes/${index + 1}.json`, bakes);
    photoNames.push(...bakes.flatMap(({ photos }) => photos.map(({ fileUri }) => fileUri)));
  }
  return photoNames;
}

export function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / RECORDS_A_FILE) }, (_, index) =>
    items.slice(index * RECORDS_A_FILE, (index + 1) * RECORDS_A_FILE),
  );
}
