/** A walk through every screen of the preview, in its empty, full, failed and wordiest states. */
import { button, field, pickTime, pressInDevPanel } from './baker';

const LONGEST_NAME = 'Grandmother’s Weihnachtsvollkornroggenmischbrot with walnuts';

/** A slice of bread, drawn. */
function crumbPhoto(openness) {
  const holes = Array.from({ length: 170 }, (_, index) => {
    const [angle, reach, radius] = [
      index * 2.4,
      Math.sqrt(index / 170),
      4 + ((index * 37) % 11) ** 2 * openness,
    ];
    return `<ellipse cx="${400 + 275 * reach * Math.cos(angle)}" cy="${415 + 195 * reach * Math.sin(angle)}" rx="${radius}" ry="${radius * 1.3}" fill="#C9A574"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800"><rect width="800" height="800" fill="#51606B"/>
    <ellipse cx="400" cy="415" rx="325" ry="245" fill="#F3E3C3" stroke="#9A5522" stroke-width="26"/>${holes.join('')}</svg>`;
  return { name: 'crumb.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) };
}

export async function tour(page, stop, fontScale = 1) {
  const tap = (name) => button(page, name).first().click();
  const choose = (name, role = 'radio') => page.getByRole(role, { name, exact: true }).click();

  async function finishWithPhoto(openness, stars, tag) {
    for (let skips = 0; skips < 5; skips++) await pressInDevPanel(page, 'Skip 12 h');
    page.once('filechooser', (chooser) => chooser.setFiles(crumbPhoto(openness)));
    await tap('Choose photos');
    await button(page, 'Photo 1 of 1').waitFor();
    await choose(stars);
    await choose(tag, 'checkbox');
  }

  // The dev panel's clock starts on a Friday morning.
  await page.addInitScript(
    (state) => {
      localStorage['loafclock-dials'] ??= JSON.stringify({ state });
    },
    { fontScale, clockAheadMs: Date.parse('2027-02-05T09:00Z') - Date.now() },
  );
  await page.goto('/');
  await button(page, 'New recipe').waitFor({ timeout: 120_000 });
  await stop('no-recipes');
  await choose('Active bakes', 'tab');
  await stop('no-bakes');

  await choose('Calculator', 'tab');
  for (const [name, text] of Object.entries({ Flour: '500', Water: '350', Starter: '100' }))
    await field(page, name).fill(text);
  await stop('calculator');
  await choose('Temperature');
  await stop('water-temperature');

  await choose('Settings', 'tab');
  await stop('settings');
  await tap('Busy hours');
  await stop('busy-hours');
  await tap('Back');
  await pressInDevPanel(page, 'Offline');
  await tap('See plans');
  await stop('store-unreachable');
  await pressInDevPanel(page, 'Offline');
  await tap('Try again');
  await stop('paywall');
  await tap('Start free trial');
  await tap('Dismiss message');

  await choose('Recipes', 'tab');
  await tap('Choose a built-in recipe');
  await stop('built-in');
  await tap(/^Overnight country loaf/);
  await stop('recipe');
  await tap('Schedule bake');
  await choose('Ready by');
  await pickTime(page, '2027-02-06T18:00');
  await stop('scheduler');
  await tap('Make it fit');
  await tap('Confirm');
  await stop('scheduled');
  for (let skips = 0; skips < 2; skips++) await pressInDevPanel(page, 'Skip to next step');
  await pressInDevPanel(page, 'Skip 10 min');
  await stop('live');
  await tap('Not ready yet');
  await stop('not-ready');
  await tap('Cancel');

  await finishWithPhoto(0.05, '3 stars', 'Dense');
  await stop('finish');
  await tap('Save');
  await tap(/hydration/);
  await stop('record');
  await tap('Photo 1 of 1');
  await stop('gallery');
  await tap('Back');
  await tap('Bake it like this again');
  await tap('Add dough temperature');
  await field(page, 'Dough temperature').fill('26');
  await tap('Confirm');
  await finishWithPhoto(0.16, '5 stars', 'Open');
  await tap('Save');
  await stop('history');
  await tap(/hydration/);
  await tap('Previous');
  await stop('compare');

  await page.goto('/recipe/paste');
  await field(page, 'Recipe text').fill(
    `${LONGEST_NAME}\n\n12,500 g rye flour\n2 tsp salt\n\nMix for 10 minutes.\nRefrigerate 48-72 hours.`,
  );
  await stop('paste');
  await tap('Read it');
  await stop('editor');
  await field(page, 'Ingredient 2 weight').fill('250');
  await tap('Step 2 options');
  await stop('step-options');
  await tap('Save');
  await stop('longest-name');
  await tap('Schedule bake');
  await pressInDevPanel(page, 'Permission denied');
  await choose('Now');
  await tap('Confirm');
  await tap('Step done');
  await stop('no-permission');
  await page.goto('/');
  await button(page, 'New recipe').waitFor();
  await stop('recipes');
  await choose('Active bakes', 'tab');
  await stop('bakes');
  await choose('Agenda');
  await stop('agenda');
  await page.goto('/recipe/deleted');
  await button(page, 'Go to recipes').waitFor();
  await stop('gone');
}
