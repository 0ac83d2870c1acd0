import { palettes } from './theme';

const GROUNDS = ['page', 'card', 'well'];
const WASHES = ['crustWash', 'honeyWash', 'mintWash'];

/** Each colour of text, with the fills that it is drawn on. */
const DRAWN_ON = {
  text: [...GROUNDS, ...WASHES],
  muted: [...GROUNDS, 'honeyWash'],
  hint: ['page', 'card'],
  crustText: ['page', 'card', 'crustWash'],
  mintText: ['card', 'mintWash'],
  ink: ['crust', 'honey', 'mint'],
  onFig: ['fig'],
  onBar: ['bar'],
  honey: ['bar'],
  page: ['text'],
};

/** As WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const pairs = Object.entries(DRAWN_ON).flatMap(([text, fills]) =>
  fills.map((fill) => [text, fill]),
);

describe.each(['light', 'dark'])('in the %s theme', (theme) => {
  it.each(pairs)('%s on %s has a contrast of 4.5 or more', (text, fill) => {
    const [darker, lighter] = [text, fill]
      .map((name) => luminance(palettes[theme][name]))
      .sort((a, b) => a - b);

    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
