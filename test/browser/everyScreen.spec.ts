/** Checks the layout of every screen, and leaves a picture of each in test-results to be looked at. */
import { expect, test } from '@playwright/test';

import { tour } from './tour';

/** Does to the page what a phone's text size does, each text's own `maxFontSizeMultiplier` included. */
function enlargeText(scale) {
  const texts = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
  ].filter((text) => !text.dataset.enlarged);
  const sizes = texts.map((text) =>
    ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(text)[name])),
  );
  texts.forEach((text, index) => {
    let fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const [fontSize, lineHeight] = sizes[index].map(
      (size) => `${size * Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? scale)}px`,
    );
    Object.assign(text.style, { fontSize, lineHeight });
    text.dataset.enlarged = 'yes';
  });
}

function findFaults() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-label="Dev panel"]');
  const all = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const nameOf = (element) =>
    element.ariaLabel || element.innerText || element.querySelector('[aria-label]')?.ariaLabel;
  const controls = all(
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  const isSmall = ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48;

  function sticksOut(element) {
    const [own, room] = [element, element.parentElement].map((box) => box.getBoundingClientRect());
    return own.right > Math.min(room.right, innerWidth) + 1 || own.left < -1;
  }

  return [
    ...controls
      .filter((control) => !nameOf(control))
      .map((control) => `No name: ${control.outerHTML.slice(0, 80)}`),
    ...controls.filter(isSmall).map((control) => `Under 48 pt: ${nameOf(control)}`),
    ...[...controls, ...all('[dir=auto]')]
      .filter(sticksOut)
      .map((element) => `Sticks out: ${nameOf(element)}`),
  ];
}

const PHONES = [
  { width: 320, height: 568, colorScheme: 'light', textScale: 1 },
  { width: 320, height: 568, colorScheme: 'dark', textScale: 2 },
  { width: 430, height: 932, colorScheme: 'dark', textScale: 1 },
  { width: 430, height: 932, colorScheme: 'light', textScale: 2 },
];

for (const { width, height, colorScheme, textScale } of PHONES) {
  test(`${width} ${colorScheme} text ${textScale}x: all fits, named and thumb-sized`, async ({
    page,
  }, info) => {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    const faults = [];

    await tour(
      page,
      async (screen) => {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(600);
        await page.evaluate(enlargeText, textScale);
        faults.push(...(await page.evaluate(findFaults)).map((fault) => `${screen}: ${fault}`));
        await page.screenshot({ path: info.outputPath(`${screen}.png`), animations: 'disabled' });
      },
      textScale,
    );

    expect(faults).toEqual([]);
  });
}
