/** Draws the README's picture from the preview. */
import { test } from '@playwright/test';

import { tour } from './tour';

const SHOWN = { recipe: 'light', scheduler: 'light', live: 'dark', compare: 'light' };

test('README picture', async ({ page }) => {
  const pictures = [];
  await tour(page, async (screen) => {
    if (!SHOWN[screen]) return;
    await page.emulateMedia({ colorScheme: SHOWN[screen] });
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1000);
    pictures.push(
      await page.screenshot({
        animations: 'disabled',
        style: '[aria-label="Dev panel"] { opacity: 0 }',
      }),
    );
  });

  const images = pictures.map(
    (png) =>
      `<img style="border: 3px solid #2A1A12; border-radius: 28px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setViewportSize({ width: 1700, height: 900 });
  await page.setContent(`<main style="display: inline-flex; gap: 20px">${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: 'docs/screens.png', omitBackground: true });
});
