import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { FakePhone } from '../fakes/FakePhone';
import { sha256 } from '../fakes/FakePhotos';
import { idSource, loaf, rest } from '../support/builders';

let old;
let fresh;
let recipeId;
let bakeId;
let backup;

beforeEach(async () => {
  old = new FakePhone();
  recipeId = await old.addRecipe({
    name: 'Pain d’épi 🥖',
    steps: [rest('Bulk', 300, { shortestMin: 240, longestMin: 360 })],
  });
  bakeId = await old.addLoggedBake(recipeId, {
    rating: 5,
    tags: ['open'],
    notes: '"; DROP TABLE bake; --',
    photos: 2,
  });
  await old.addBake(recipeId);
  await old.app.preferences.change({ units: 'oz' });
  backup = await old.exportBackup();

  fresh = Object.assign(new FakePhone(), { now: old.now, newId: idSource('fresh') });
  await fresh.visit();
});

/** Ingredient and step rows get new ids whenever their recipe is saved. */
function records(phone) {
  const { ingredient, step, bake, entitlement, ...others } = phone.disk.dump();
  const withoutIds = (rows) =>
    rows.map(({ id, ...row }) => row).sort((a, b) => a.position - b.position);
  const bakes = bake.map((row) => ({ ...row, recipeSnapshot: JSON.parse(row.recipeSnapshot) }));
  return { ...others, bakes, ingredient: withoutIds(ingredient), step: withoutIds(step) };
}

/** The backup with one JSON file changed, and its checksum put right. */
async function edited(name, change) {
  const files = unzipSync(backup);
  const rewrite = (file, edit) => {
    const json = JSON.parse(strFromU8(files[file]));
    edit(json);
    files[file] = strToU8(JSON.stringify(json));
  };
  rewrite(name, change);
  const checksum = await sha256(files[name]);
  rewrite(
    'loafclock.json',
    (manifest) => name in manifest.files && (manifest.files[name] = checksum),
  );
  return zipSync(files);
}

function withFlippedPhotoByte() {
  const bytes = backup.slice();
  bytes[Buffer.from(bytes).indexOf('IMG_1')] ^= 1;
  return bytes;
}

it('is a ZIP file of JSON and photos', () => {
  expect(old.documents.shared.name).toBe('loafclock-2027-02-02.zip');
  expect(Object.keys(unzipSync(backup)).sort()).toEqual([
    'bakes/1.json',
    'loafclock.json',
    ...old.photoFolder.names.map((name) => `photos/${name}`),
    'recipes/1.json',
    'settings.json',
  ]);
});

it('gives an empty app the same records and photo bytes', async () => {
  await fresh.restoreBackup(backup);

  expect(records(fresh)).toEqual(records(old));
  expect(fresh.photoFolder.files).toEqual(old.photoFolder.files);
  expect(fresh.photoFolder.names).toHaveLength(4);
});

it('restores a backup that was unpacked and zipped again in a folder', async () => {
  await fresh.restoreBackup(zipSync({ 'loafclock-2027-02-02': unzipSync(backup) }));

  expect(records(fresh)).toEqual(records(old));
});

it('changes nothing the second time', async () => {
  await fresh.restoreBackup(backup);
  const once = fresh.contents();

  await fresh.restoreBackup(backup);

  expect(fresh.contents()).toEqual(once);
});

it('brings back a deleted bake without undoing a later edit', async () => {
  const { recipes, log } = old.app;
  await recipes.save(loaf({ name: 'Renamed' }), await old.recipe(recipeId));
  await log.remove(bakeId);

  await old.restoreBackup(backup);

  expect(old.disk.rows('SELECT name FROM recipe')).toEqual([{ name: 'Renamed' }]);
  expect((await log.record(bakeId).queryFn()).photos).toHaveLength(2);
});

it('brings back photo files that a phone’s own backup left out', async () => {
  const before = old.contents();
  old.photoFolder.files.clear();

  await old.restoreBackup(backup);

  expect(old.contents()).toEqual(before);
});

it('leaves the settings of an app that is in use', async () => {
  await fresh.addRecipe();

  await fresh.restoreBackup(backup);

  expect(fresh.app.preferences.store.getState().units).toBe('g');
});

it('sets the notices of a restored bake that is still running', async () => {
  await fresh.restoreBackup(backup);

  expect(fresh.notifier.pending).toMatchObject([
    { title: 'Pain d’épi 🥖', fireAt: old.now + 300 * 60_000 },
  ]);
});

it('finishes a restored bake whose time has passed', async () => {
  await fresh.pass(400);

  await fresh.restoreBackup(backup);

  expect(fresh.disk.rows('SELECT DISTINCT state FROM bake')).toEqual([{ state: 'finished' }]);
});

it.each([
  ['an empty file', () => new Uint8Array(), /isn’t a Loafclock backup/],
  ['a text file', () => strToU8('500 g flour'), /isn’t a Loafclock backup/],
  [
    'another app’s ZIP',
    () => zipSync({ 'notes.txt': strToU8('Hello') }),
    /isn’t a Loafclock backup/,
  ],
  ['a download that was cut short', () => backup.slice(0, -200), /damaged/],
  ['a photo with one bit wrong', withFlippedPhotoByte, /damaged.*photos\//],
  [
    'a newer format',
    () => edited('loafclock.json', (manifest) => manifest.version++),
    /newer Loafclock/,
  ],
  [
    'a step of no length',
    () => edited('recipes/1.json', ([recipe]) => (recipe.steps[0].durationMin = 0)),
    /damaged.*durationMin/,
  ],
  [
    'a bake without its recipe',
    () => edited('recipes/1.json', (recipes) => recipes.pop()),
    /damaged/,
  ],
  [
    'a bake whose steps have a gap',
    () => edited('bakes/1.json', ([{ bake }]) => bake.startTime--),
    /damaged/,
  ],
  [
    'a photo named outside the folder',
    () =>
      edited('bakes/1.json', (bakes) =>
        Object.assign(bakes.flatMap(({ photos }) => photos)[0], {
          id: '../x',
          fileUri: '../x.jpg',
        }),
      ),
    /damaged/,
  ],
])('refuses %s, says why, and changes nothing', async (_what, make, cause) => {
  const before = fresh.contents();

  await fresh.restoreBackup(await make());

  expect(fresh.message).toMatch(cause);
  expect(fresh.contents()).toEqual(before);
});

it('is either refused or read whole, wherever a bit of it is wrong', async () => {
  const compressed = zipSync(unzipSync(backup));

  for (let at = 0; at < compressed.length; at += 29) {
    const phone = Object.assign(new FakePhone(), { now: old.now });
    await phone.visit();
    const untouched = records(phone);

    await phone.restoreBackup(compressed.with(at, compressed[at] ^ 4));

    expect(records(phone)).toEqual(
      phone.message.startsWith('Nothing was') ? untouched : records(old),
    );
  }
});

it('fills in a log that the phone has left empty', async () => {
  old.disk.database.exec("UPDATE bakeLog SET rating = NULL, notes = '', tags = '[]'");

  await old.restoreBackup(backup);

  expect(old.disk.rows('SELECT rating FROM bakeLog')).toEqual([{ rating: 5 }]);
});

it('refuses an oversized file without reading it', async () => {
  await fresh.restoreBackup({ length: 5e9 });

  expect(fresh.message).toMatch(/too large/);
});

it('handles one photo at a time, however many there are', async () => {
  for (let bake = 0; bake < 5; bake++) await old.addLoggedBake(recipeId, { photos: 4 });
  for (const name of old.photoFolder.names)
    await old.photoFolder.write(name, new Uint8Array(100_000));

  await fresh.restoreBackup(await old.exportBackup());

  expect(fresh.photoFolder.names).toHaveLength(44);
  expect(Math.max(old.documents.largestPiece, fresh.documents.largestPiece)).toBeLessThan(101_000);
});
