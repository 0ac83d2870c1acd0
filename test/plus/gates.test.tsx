import { at } from '../support/builders';
import {
  button,
  field,
  forceQuit,
  heading,
  meanwhile,
  openApp,
  openTab,
  phone,
  screen,
  tap,
  type,
  wait,
} from '../support/screens';

const WEEK_MIN = 7 * 24 * 60;

async function addRecipes(count) {
  const ids = [];
  for (let number = 1; number <= count; number++)
    ids.push(await phone.addRecipe({ name: `Loaf ${number}` }));
  return ids;
}

it('lets a free baker save a third recipe without a word about Plus', async () => {
  await addRecipes(2);
  await openApp('/recipe/new');

  type('Name', 'Third');
  await tap('Save');

  expect(heading('Third')).toBeVisible();
});

it('stops a duplicate that would be a fourth recipe', async () => {
  const [id] = await addRecipes(3);
  await openApp(`/recipe/${id}`);

  await tap('Duplicate');

  expect(heading('Add another recipe with Plus')).toBeVisible();
});

it.each(['/recipe/built-in', '/recipe/paste'])('stops a fourth recipe at %s', async (link) => {
  await addRecipes(3);

  await openApp(link);

  expect(heading('Add another recipe with Plus')).toBeVisible();
});

it('counts a bake that is only scheduled as the one free bake', async () => {
  const [id] = await addRecipes(1);
  await phone.addBake(id, { mode: 'startAt', anchorTime: at('09:00', 3) });
  await openApp(`/recipe/${id}`);

  await tap('Schedule bake');

  expect(heading('Run another bake with Plus')).toBeVisible();
});

it('does not count a bake that waits to be logged', async () => {
  const [id] = await addRecipes(1);
  await phone.addBake(id);
  await phone.pass(601);
  await openApp(`/recipe/${id}`);

  await tap('Schedule bake');

  expect(button('Confirm')).toBeVisible();
});

it('lets a loaf go back in the oven beside another bake', async () => {
  const [id] = await addRecipes(1);
  const bakeId = await phone.addBake(id);
  await phone.pass(601);
  await phone.addBake(id);
  await openApp(`/bake/${bakeId}/finish`);

  await tap('Not ready yet');
  await tap(/^3\. Bake/);

  expect(button('Step done')).toBeVisible();
});

it('stops baking again beside a running bake', async () => {
  const [id] = await addRecipes(1);
  const bakeId = await phone.addLoggedBake(id);
  await phone.addBake(id);
  await openApp(`/bake/${bakeId}/record`);

  await tap('Bake it like this again');

  expect(heading('Run another bake with Plus')).toBeVisible();
});

it('goes on to the camera after a purchase, with the notes still there', async () => {
  await openApp(`/bake/${await phone.addLoggedBake(await phone.addRecipe())}/finish`);
  type('Notes', 'Lacy');

  await tap('Take photo');
  expect(heading('Keep crumb photos with Plus')).toBeVisible();
  await tap('Start free trial');

  expect(button('Photo 1 of 1')).toBeVisible();
  expect(field('Notes')).toHaveDisplayValue('Lacy');
});

it('restores a whole backup for a free baker', async () => {
  const ids = await addRecipes(5);
  phone.documents.toPick = await phone.exportBackup();
  for (const id of ids) await phone.app.recipes.remove(id);
  await openApp('/settings');

  await tap('Restore a backup');
  await tap('Restore');
  await openTab('Recipes');

  expect(screen.getByText('5 recipes')).toBeVisible();
});

it.each([
  [WEEK_MIN, 'New recipe'],
  [WEEK_MIN + 1, 'Add another recipe with Plus'],
])('after %d minutes offline, a subscriber gets "%s"', async (minutes, title) => {
  phone.billing.grant();
  await addRecipes(3);
  phone.billing.isOffline = true;

  // A refresh that fails halfway through the week must not start the week again.
  await phone.pass(minutes / 2);
  await openApp();
  forceQuit();
  await phone.pass(minutes / 2);
  await openApp('/recipe/new');

  expect(heading(title)).toBeVisible();
});

describe('when the subscription lapses in the middle of two bakes', () => {
  let bakeIds;
  beforeEach(async () => {
    phone.billing.grant();
    const [first, second] = await addRecipes(5);
    bakeIds = [await phone.addBake(first), await phone.addBake(second)];
    await openApp();
    await meanwhile(() => phone.billing.expire());
  });

  it('both run on, with their notices', async () => {
    await openTab('Active bakes');

    await wait(30);

    expect(screen.getAllByText('Bulk rise')).toHaveLength(2);
    expect(
      phone.notifier.arrived
        .slice(-2)
        .map(({ groupId }) => groupId)
        .sort(),
    ).toEqual(bakeIds.sort());
  });

  it('a third is stopped at the door', async () => {
    await tap(/^Loaf 5/);
    await tap('Schedule bake');

    expect(heading('Run another bake with Plus')).toBeVisible();
  });

  it('the fifth recipe can still be edited', async () => {
    await tap(/^Loaf 5/);
    await tap('Edit');
    type('Name', 'Still mine');
    await tap('Save');

    expect(heading('Still mine')).toBeVisible();
  });
});
