import { saveBakes } from './bakes';
import { createDatabase } from './database';
import { countRecipes, saveRecipe } from './recipes';
import { FakeDisk } from '../../test/fakes/FakeDisk';
import { idSource, loaf, runningBake } from '../../test/support/builders';

const newId = idSource();
const addRecipe = (id) => (sql) => saveRecipe(sql, loaf({ id, createdAt: 1, updatedAt: 1 }), newId);

async function addThenFail(sql) {
  await addRecipe('lost')(sql);
  throw new Error('interrupted');
}

it('keeps a write that overlaps a failing one', async () => {
  const disk = new FakeDisk();
  const database = createDatabase(disk.connect);

  await Promise.allSettled([database.write(addThenFail), database.write(addRecipe('kept'))]);

  expect(disk.rows('SELECT id FROM recipe')).toEqual([{ id: 'kept' }]);
});

it('never lets a read see a transaction that is still open', async () => {
  const database = createDatabase(new FakeDisk().connect);

  const [, count] = await Promise.allSettled([
    database.write(addThenFail),
    database.read(countRecipes),
  ]);

  expect(count.value).toBe(0);
});

it('refuses a bake of a recipe that is not there', async () => {
  const database = createDatabase(new FakeDisk().connect);
  const orphan = runningBake({ startedAt: '09:00', minutes: [30] });

  await expect(database.write((sql) => saveBakes(sql, [orphan]))).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_FOREIGNKEY',
  });
});

it('leaves no part of a migration that fails', async () => {
  const disk = new FakeDisk();
  disk.fill();

  await expect(createDatabase(disk.connect).read(countRecipes)).rejects.toThrow('full');

  expect(disk.dump()).toEqual({});
});
