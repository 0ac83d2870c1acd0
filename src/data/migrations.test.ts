import { createDatabase } from './database';
import { findRecord } from './logs';
import { MIGRATIONS } from './migrations';
import { findRecipe } from './recipes';
import { findSettings } from './settings';
import { FakeDisk } from '../../test/fakes/FakeDisk';

const SNAPSHOT = {
  name: 'Rye',
  notes: '',
  starterHydration: 80,
  ingredients: [{ name: 'Rye flour', grams: 500, kind: 'flour' }],
  steps: [{ title: 'Proof', durationMin: 60, type: 'rest', note: '' }],
};

const ROWS_OF_VERSION_1 = `
  INSERT INTO recipe VALUES ('r', 'Rye', 'Dark', 80, 1, 2, 60, 0, 'rye');
  INSERT INTO ingredient VALUES ('i', 'r', 0, 'Rye flour', 500, 'flour');
  INSERT INTO step VALUES ('s', 'r', 0, 'Proof', 60, 'rest', 'Until it cracks', 45, 90);
  INSERT INTO bake VALUES ('b', 'r', 'startAt', 0, 0, 'finished', NULL, 0, 0, '${JSON.stringify(SNAPSHOT)}');
  INSERT INTO bakeStep VALUES ('bs', 'b', 0, 'Proof', 'rest', 60, 0, 3600000, 3600000, 'done', '[]');
  INSERT INTO bakeLog VALUES ('b', 'r', 3600000, 0, 4, 'Sour', 'rye sour');
  INSERT INTO photo VALUES ('p', 'b', 'p.jpg', 5, 2048, 1536);
  INSERT INTO settings VALUES (1, 'oz', 0, 1, 0);`;

function upgradedFromVersion1() {
  const disk = new FakeDisk();
  disk.database.exec(`${MIGRATIONS[0]} ${ROWS_OF_VERSION_1} PRAGMA user_version = 1`);
  return createDatabase(disk.connect);
}

it('opens a recipe from the first version', async () => {
  expect(await upgradedFromVersion1().read((sql) => findRecipe(sql, 'r'))).toEqual({
    id: 'r',
    name: 'Rye',
    notes: 'Dark',
    starterHydration: 80,
    loaves: 1,
    writtenForC: 24,
    createdAt: 1,
    updatedAt: 2,
    ingredients: SNAPSHOT.ingredients,
    steps: [{ ...SNAPSHOT.steps[0], note: 'Until it cracks', shortestMin: 45, longestMin: 90 }],
  });
});

it('opens a logged bake from the first version', async () => {
  const { bake, log, photos } = await upgradedFromVersion1().read((sql) => findRecord(sql, 'b'));

  expect(bake.recipeSnapshot).toEqual({ ...SNAPSHOT, loaves: 1, writtenForC: 24 });
  expect(log).toEqual({
    finishedAt: 3_600_000,
    isWaiting: false,
    rating: 4,
    tags: [],
    notes: 'Sour',
  });
  expect(photos).toEqual([{ id: 'p', fileUri: 'p.jpg', takenAt: 5, width: 2048, height: 1536 }]);
});

it('keeps the settings of the first version', async () => {
  expect(await upgradedFromVersion1().read(findSettings)).toEqual({
    units: 'oz',
    clock24: false,
    notifyStepStart: true,
    notifyWarning: false,
    temperatureUnit: 'C',
    sleep: { from: '23:00', to: '06:00', days: [1, 2, 3, 4, 5, 6, 7] },
    away: [],
  });
});
