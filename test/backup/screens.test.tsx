import { FakePhone } from '../fakes/FakePhone';
import { idSource } from '../support/builders';
import { button, openApp, openTab, phone, screen, tap } from '../support/screens';

it('says what a backup holds before restoring it', async () => {
  const old = Object.assign(new FakePhone(), { newId: idSource('old') });
  await old.addLoggedBake(await old.addRecipe(), { photos: 2 });
  phone.documents.toPick = await old.exportBackup();
  await openApp('/settings');

  await tap('Restore a backup');
  expect(screen.getByText('It holds 1 recipe, 1 bake and 2 photos.')).toBeOnTheScreen();
  expect(phone.disk.rows('SELECT * FROM recipe')).toEqual([]);
  await tap('Restore');
  await openTab('Recipes');

  expect(button(/Country loaf/)).toBeVisible();
});

it('has nothing to restore from the backup that it has just exported', async () => {
  await phone.addRecipe();
  await openApp('/settings');

  await tap('Export a backup');
  phone.documents.toPick = phone.documents.shared.bytes;
  await tap('Restore a backup');

  expect(screen.getByText('All of it is on this phone already.')).toBeOnTheScreen();
});
