/** Each job is run again and again, with storage failing one operation later each time. */
import { FakePhone, idle } from '../fakes/FakePhone';
import { idSource } from '../support/builders';

async function phoneWithBake(newId = idSource()) {
  const phone = Object.assign(new FakePhone(), { newId });
  const recipeId = await phone.addRecipe();
  const bakeId = await phone.addLoggedBake(recipeId, { photos: 2 });
  const { bake } = await phone.app.log.record(bakeId).queryFn();
  return { phone, bake };
}

/** From the nth operation on, everything fails but a rollback. Tells whether that point was reached. */
function breakStorage({ disk, photoFolder }, nth) {
  let count = 0;
  disk.failsOn = photoFolder.failsOn = (operation) => operation !== 'ROLLBACK' && ++count >= nth;
  return function mend() {
    disk.failsOn = photoFolder.failsOn = () => false;
    return count >= nth;
  };
}

/** A photo that is kept at the next launch gets a later id, so ids are left out. */
const contentsOf = (phone) =>
  JSON.stringify([phone.disk.dump(), phone.photoFolder.names]).replace(/id-\d+/g, 'id');

let backup;
beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  backup = await (await phoneWithBake(idSource('other'))).phone.exportBackup();
});

it.each([
  [
    'saving a log',
    ({ app }, bake) => app.log.save(bake, { rating: 2, tags: ['dense'], notes: 'Flat' }),
  ],
  ['adding a photo', ({ app }, bake) => app.album.add(bake.id, 'camera')],
  [
    'deleting a photo',
    ({ app, disk }) => app.album.remove(disk.rows('SELECT id FROM photo')[0].id),
  ],
  ['deleting a bake', ({ app }, bake) => app.log.remove(bake.id)],
  ['deleting a recipe', ({ app }, bake) => app.recipes.remove(bake.recipeId)],
  ['restoring a backup', (phone) => phone.restoreBackup(backup)],
])('%s happens whole or not at all', async (_job, job) => {
  const before = contentsOf((await phoneWithBake()).phone);
  const outcomes = [];

  for (let nth = 1, wasInterrupted = true; wasInterrupted; nth++) {
    const { phone, bake } = await phoneWithBake();
    const mend = breakStorage(phone, nth);
    await job(phone, bake);
    await idle();
    wasInterrupted = mend();
    const { message } = phone;
    await (await phone.visit(phone.boot())).album.recover();
    outcomes.push({ contents: contentsOf(phone), message });
  }

  const { contents: after } = outcomes.pop();
  expect(after).not.toEqual(before);
  for (const { contents, message } of outcomes) {
    const wasToldOfFailure = /couldn’t be|Nothing was/.test(message);
    expect(wasToldOfFailure ? [before, after] : [after]).toContainEqual(contents);
  }
});
