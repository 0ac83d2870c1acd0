import {
  button,
  choose,
  countdown,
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
} from '../support/screens';

let bakeId;
beforeEach(async () => {
  phone.billing.grant();
  bakeId = await phone.addBake(await phone.addRecipe());
  await phone.pass(601);
  await openApp(`/bake/${bakeId}/finish`);
});

const photoRows = () => phone.disk.rows('SELECT * FROM photo');

it('stores a photo and its thumbnail by relative name, and not the original', async () => {
  await tap('Take photo');

  const [{ id, fileUri, width }] = photoRows();
  expect([fileUri, width]).toEqual([`${id}.jpg`, 2048]);
  expect(phone.photoFolder.names).toEqual([`${id}.jpg`, `${id}.thumb.jpg`]);
  expect(phone.photoPicker.copies.size).toBe(0);
});

it('keeps six photos when the library hands back more', async () => {
  phone.photoPicker.chooses = 8;

  await tap('Choose photos');

  expect(photoRows()).toHaveLength(6);
  expect(screen.getByText(/keeps up to 6 photos/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('offers the library when the camera is denied', async () => {
  phone.photoPicker.isCameraDenied = true;

  await tap('Take photo');
  await tap('Choose from the library');

  expect(button('Photo 1 of 1')).toBeVisible();
});

it('leaves no row and no file when a copy fails', async () => {
  jest.spyOn(phone.photoFolder, 'uriOf').mockImplementation(() => {
    throw new Error('Out of memory');
  });

  await tap('Take photo');

  expect(screen.getByText('A photo couldn’t be added. (Out of memory)')).toBeOnTheScreen();
  expect([photoRows(), phone.photoFolder.names]).toEqual([[], []]);
});

it('saves crumb tags', async () => {
  await tap('Gummy', 'checkbox');
  await tap('Dense', 'checkbox');
  await tap('Save');

  expect(button(/Country loaf/)).toHaveTextContent(/DenseGummy/);
});

it('has what was typed after the app is killed', async () => {
  type('Notes', 'Lovely blisters');
  await choose('5 stars');

  forceQuit();
  await openApp('/bakes');
  await tap('Log it');

  expect(field('Notes')).toHaveDisplayValue('Lovely blisters');
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

it('comes back with the notes and the photo after a kill behind the camera', async () => {
  type('Notes', 'Lovely blisters');
  phone.photoPicker.killsApp = true;
  await tap('Take photo');

  forceQuit();
  await openApp();

  expect(field('Notes')).toHaveDisplayValue('Lovely blisters');
  expect(button('Photo 1 of 1')).toBeVisible();
});

it('keeps a photo that the app was killed in the middle of copying', async () => {
  jest.spyOn(phone.photoFolder, 'addJpeg').mockReturnValueOnce(new Promise(() => {}));
  await tap('Take photo');

  forceQuit();
  await openApp();

  expect(button('Photo 1 of 1')).toBeVisible();
});

it('keeps what was typed while the loaf goes back in the oven', async () => {
  type('Notes', 'Pale');

  await tap('Not ready yet');
  await tap(/^3\. Bake/);
  await tap('Step done');

  expect(field('Notes')).toHaveDisplayValue('Pale');
});

it('returns to the live bake when the ready notice’s button reopens it', async () => {
  await meanwhile(() => phone.notifier.press(phone.notifier.arrived.at(-1), 'notReady'));

  expect(countdown()).toHaveTextContent('15:00');
});

it('forgets a draft that the baker discards', async () => {
  type('Notes', 'Pale');
  await tap('Close');
  await tap('Discard');

  await openTab('Active bakes');
  await tap('Log it');

  expect(heading('Finish bake')).toBeVisible();
  expect(field('Notes')).toHaveDisplayValue('');
});
