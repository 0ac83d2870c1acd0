import { expect, test } from '@playwright/test';

import { button, field, heading, pickTime, pressInDevPanel, writeRecipe } from './baker';
import formulas from '../cases/formulas.json';

const loaf = formulas.find(({ id }) => id === 'country-loaf');

test('a baker writes the 24-step country loaf, plans it and follows it to its log', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const inThreeDays = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);

  await page.goto('/');
  await button(page, 'New recipe').click({ timeout: 120_000 });
  await writeRecipe(page, loaf);
  await expect(page.getByLabel('Hydration: 77.3%')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'Schedule bake').click();
  await page.getByRole('radio', { name: 'Ready by' }).click();
  await pickTime(page, `${inThreeDays}T12:00`);
  await expect(page.getByLabel('12:00 Ready')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(heading(page, 'Starts in')).toBeVisible();

  for (const step of loaf.steps) {
    await pressInDevPanel(page, 'Skip to next step');
    if (step.title === 'Cold proof') await page.reload();
    await expect(heading(page, step.title)).toBeVisible();
  }
  await pressInDevPanel(page, 'Skip to next step');

  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Notes').fill('Good ear');
  await button(page, 'Save').click();
  await expect(heading(page, 'Bake history')).toBeVisible();
  await expect(button(page, /Country loaf.*4 stars.*77\.3%.*Good ear/)).toBeVisible();
  expect(errors).toEqual([]);
});
