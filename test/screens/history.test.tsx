import { fireEvent } from '@testing-library/react-native';

import { extendStep } from '@/lib/bake/actions';

import { handsOn, loaf } from '../support/builders';
import {
  button,
  choose,
  forceQuit,
  heading,
  openApp,
  phone,
  screen,
  settle,
  tap,
  timeline,
  type,
} from '../support/screens';

const entries = () => screen.queryAllByRole('button', { name: /hydration/ });

async function anHourMoreBulk(bakeId) {
  await phone.pass(60);
  await phone.apply(bakeId, (bake, now) => extendStep(bake, { position: 1, minutes: 60 }, now));
}

async function editRecipe(id, changes) {
  const { recipes } = phone.app;
  await recipes.save(loaf(changes), await phone.recipe(id));
}

describe('the list', () => {
  let ryeId;
  beforeEach(async () => {
    ryeId = await phone.addRecipe({ name: 'Rye' });
    await phone.addLoggedBake(ryeId, { notes: 'Très sour' });
    await phone.addLoggedBake(await phone.addRecipe({ name: 'Miche' }));
  });

  it('shows every recipe’s bakes from Active bakes, newest first', async () => {
    await openApp('/bakes');

    await tap('Bake history');

    expect(entries()).toEqual([button(/Miche/), button(/Rye/)]);
  });

  it('shows just one recipe’s bakes from that recipe', async () => {
    await openApp(`/recipe/${ryeId}`);

    await tap('Bake history');

    expect(entries()).toEqual([button(/Rye/)]);
  });

  it.each(['rye', 'TRES'])('finds a bake by "%s"', async (search) => {
    await openApp('/history');

    type('Search names and notes', search);
    await settle();

    expect(entries()).toEqual([button(/Rye/)]);
  });
});

describe('a long history', () => {
  /** Copies the one logged bake back through the days. */
  function growTo(count) {
    const {
      bake: [bake],
      bakeLog: [log],
    } = phone.disk.dump();
    const insert = (table, row) =>
      phone.disk.database
        .prepare(`INSERT OR IGNORE INTO ${table} VALUES (${Object.keys(row).map(() => '?')})`)
        .run(Object.values(row));
    for (let copy = 1; copy < count; copy++) {
      insert('bake', { ...bake, id: `older-${copy}` });
      insert('bakeLog', {
        ...log,
        bakeId: `older-${copy}`,
        finishedAt: log.finishedAt - copy * 86_400_000,
      });
    }
  }

  async function costOfOpening() {
    phone.disk.rowsRead = 0;
    await openApp('/history');
    const cost = { read: phone.disk.rowsRead, drawn: entries().length };
    forceQuit();
    return cost;
  }

  beforeEach(async () => {
    await phone.addLoggedBake(await phone.addRecipe());
    growTo(50);
  });

  it('reads and draws as many rows with 5,000 bakes as with 50', async () => {
    const small = await costOfOpening();

    growTo(5000);

    expect(await costOfOpening()).toEqual(small);
    expect(small.drawn).toBeGreaterThan(0);
    expect(small.read).toBeLessThan(50);
  });

  it('reads the next page at the end of the first', async () => {
    await openApp('/history');

    fireEvent(screen.getByLabelText('Bake history'), 'endReached');
    await settle();

    expect(screen.getByLabelText('Bake history').props.data).toHaveLength(50);
  });
});

describe('a record', () => {
  let recipeId;
  async function openRecord(more = {}) {
    await phone.addLoggedBake(recipeId, { rating: 3, ...more });
    await openApp('/history');
    fireEvent.press(entries()[0]);
    await settle();
  }
  beforeEach(async () => {
    recipeId = await phone.addRecipe();
  });

  it('shows planned against actual time', async () => {
    await openRecord({ during: anHourMoreBulk });

    expect(screen.getByLabelText('Bulk rise: Planned 8 h 45, Actual 9 h 45')).toBeVisible();
  });

  it('can be rated again once the loaf is cut', async () => {
    await openRecord();

    await tap('Edit log');
    await choose('5 stars');
    await tap('Save');

    expect(screen.getByRole('img', { name: '5 stars' })).toBeVisible();
  });

  it('opens the gallery at the photo that was tapped', async () => {
    await openRecord({ photos: 3 });

    await tap('Photo 2 of 3');

    expect(screen.getByText('Photo 2 of 3')).toBeVisible();
  });

  it('deletes the photo on show with its files, after asking', async () => {
    await openRecord({ photos: 2 });
    const [kept] = phone.disk.rows('SELECT id FROM photo ORDER BY rowid');

    await tap('Photo 1 of 2');
    await tap('Next photo');
    await tap('Delete photo');
    await tap('Delete');

    expect(phone.photoFolder.names).toEqual([`${kept.id}.jpg`, `${kept.id}.thumb.jpg`]);
  });

  it('shows a placeholder for a photo whose file is missing', async () => {
    await openRecord({ photos: 1 });

    fireEvent(screen.getByLabelText('Crumb photo'), 'error');

    expect(screen.getByLabelText('Photo missing')).toBeVisible();
  });

  it('is deleted with its photos, after asking', async () => {
    await openRecord({ photos: 2 });

    await tap('Delete bake');
    expect(screen.getByText(/Its 2 photos go with it/)).toBeOnTheScreen();
    await tap('Delete');

    expect(heading('No bakes yet')).toBeVisible();
    expect(phone.photoFolder.names).toEqual([]);
  });

  it('is baked again as it really ran, though the recipe has changed since', async () => {
    const bakeId = await phone.addLoggedBake(recipeId, { during: anHourMoreBulk });
    await editRecipe(recipeId, { steps: [handsOn('Knead', 5)] });
    await openApp(`/bake/${bakeId}/record`);

    await tap('Bake it like this again');

    expect(timeline()).toEqual(['09:00 Mix', '09:30 Bulk rise', '19:15 Bake', '20:00 Ready']);
  });

  it('is compared with the previous bake in one tap, differences first', async () => {
    await phone.addLoggedBake(recipeId);
    const [flour, water, starter] = loaf().ingredients;
    await editRecipe(recipeId, { ingredients: [flour, { ...water, grams: 400 }, starter] });
    await openRecord({ during: anHourMoreBulk });

    await tap('Previous');

    expect(screen.getAllByLabelText(/: Tue 2 Feb/).map((row) => row.props['aria-label'])).toEqual([
      'Hydration: Tue 2 Feb 81.8%, Mon 1 Feb 72.7%',
      'Water: Tue 2 Feb 400 g, Mon 1 Feb 350 g',
      'Bulk rise: Tue 2 Feb 9 h 45, Mon 1 Feb 8 h 45',
      'Flour: Tue 2 Feb 500 g, Mon 1 Feb 500 g',
      'Starter: Tue 2 Feb 100 g, Mon 1 Feb 100 g',
      'Mix: Tue 2 Feb 30 min, Mon 1 Feb 30 min',
      'Bake: Tue 2 Feb 45 min, Mon 1 Feb 45 min',
    ]);
  });

  it('is compared with the best bake in one tap', async () => {
    await phone.addLoggedBake(recipeId, { rating: 5, notes: 'The one' });
    await phone.addLoggedBake(recipeId, { rating: 2 });
    await openRecord();

    await tap('Best other');

    expect(screen.getByText('The one')).toBeVisible();
  });

  it('is compared with a bake of another recipe', async () => {
    await phone.addLoggedBake(await phone.addRecipe({ name: 'Rye', steps: [handsOn('Stir', 5)] }));
    await openRecord();

    await tap('Choose…');
    await tap(/Rye/);

    expect(screen.getByLabelText('Stir: Tue 2 Feb —, Mon 1 Feb 5 min')).toBeVisible();
  });
});
