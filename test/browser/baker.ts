/** What a baker does in the browser preview. */
import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function writeRecipe(page, { name, ingredients, steps }) {
  await field(page, 'Name').fill(name);
  for (const [index, ingredient] of ingredients.entries()) {
    if (index >= 4) await button(page, 'Add ingredient').click();
    await field(page, `Ingredient ${index + 1} name`).fill(ingredient.name);
    await field(page, `Ingredient ${index + 1} weight`).fill(String(ingredient.grams));
  }
  for (const [index, step] of steps.entries()) {
    if (index >= 1) await button(page, 'Add step').click();
    const length = step.shortestMin ? `${step.shortestMin}-${step.longestMin}` : step.durationMin;
    await field(page, `Step ${index + 1} title`).fill(step.title);
    await field(page, `Step ${index + 1} length`).fill(String(length));
    const badge = step.type === 'rest' ? 'Rest' : 'Hands';
    await expect(button(page, `Step ${index + 1}: ${badge}`)).toBeVisible();
  }
}

export async function pickTime(page, localTime) {
  await button(page, /\. Change$/).click();
  await page.getByLabel('Time', { exact: true }).fill(localTime);
  await button(page, 'Set').click();
}

export async function pressInDevPanel(page, name) {
  await button(page, 'Dev panel').click();
  await button(page, name).click();
  await button(page, 'Dev panel').click();
}
