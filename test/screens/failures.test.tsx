import {
  countdown,
  field,
  heading,
  openApp,
  openRecipe,
  openRunningBake,
  phone,
  screen,
  tap,
  type,
  wait,
} from '../support/screens';

it('keeps what was typed when a recipe cannot be saved', async () => {
  await openRecipe({}, '/edit');
  const before = phone.disk.dump();
  phone.disk.fill();

  type('Name', 'Miche');
  await tap('Save');

  expect(screen.getByText(/couldn’t be saved.*disk is full/)).toBeOnTheScreen();
  expect(field('Name')).toHaveDisplayValue('Miche');
  expect(phone.disk.dump()).toEqual(before);
});

it('leaves a bake as it was when an extension cannot be saved', async () => {
  await openRunningBake();
  const before = phone.disk.dump();
  phone.disk.fill();

  await tap('+15 min');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(countdown()).toHaveTextContent('30:00');
  expect(phone.disk.dump()).toEqual(before);
});

it('keeps the timers running on a full disk', async () => {
  await openRunningBake();
  phone.disk.fill();

  await wait(31);

  expect(heading('Bulk rise')).toBeVisible();
});

it('opens the same recipes on a second try when the database would not open', async () => {
  await phone.addRecipe();
  phone.disk.failsOn = () => true;
  await openApp();
  expect(heading('Your recipes couldn’t be opened')).toBeVisible();

  phone.disk.failsOn = () => false;
  await tap('Try again');

  expect(screen.getByText('Country loaf')).toBeVisible();
});

it('leaves a database from a newer version untouched', async () => {
  await phone.addRecipe();
  phone.disk.database.pragma('user_version = 999');
  const before = phone.disk.database.serialize();

  await openApp();

  expect(heading('Update Loafclock')).toBeVisible();
  expect(phone.disk.database.serialize().equals(before)).toBe(true);
});

it('shows a way on when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const bakeId = await phone.addBake(await phone.addRecipe());
  phone.disk.database.exec(`UPDATE bake SET recipeSnapshot = '{"name": "Damaged"}'`);

  await openApp(`/bake/${bakeId}`);

  expect(heading('Something went wrong')).toBeVisible();
});
