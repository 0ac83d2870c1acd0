/** Stickers on cream paper. Every colour, size and typeface in the app comes from here. */
import type { TextStyle } from 'react-native';

const INK = '#2A1A12';
const CREAM = '#FFFCF6';

const light = {
  page: '#F8F1E4',
  card: CREAM,
  well: '#EEE1CB',
  text: INK,
  muted: '#6A5140',
  hint: '#826855',
  outline: INK,
  line: '#DECDB2',
  shadow: INK,
  softShadow: '#2A1A1224',
  scrim: '#2A1A1299',
  /** Text and drawings on crust, honey and mint. */
  ink: INK,
  inkWash: '#2A1A1226',
  cream: CREAM,
  /** Act now: the main button and hands-on steps. */
  crust: '#F27649',
  crustText: '#A83A14',
  crustWash: '#FDE6DA',
  /** Browse and celebrate. */
  honey: '#FFC857',
  honeyWash: '#FFEFC9',
  honeyEdge: INK,
  /** Time passing: rests and countdowns. */
  mint: '#5BB8A8',
  mintText: '#1D675C',
  mintWash: '#DFF0EC',
  /** The subscription, and nothing else. */
  fig: '#7F4670',
  onFig: CREAM,
  bar: INK,
  onBar: '#D9C5B0',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#191310',
  card: '#251C17',
  well: '#30251E',
  text: '#F6EBDF',
  muted: '#C4AE9D',
  hint: '#9C8675',
  outline: '#43342A',
  line: '#43342A',
  shadow: 'transparent',
  softShadow: 'transparent',
  scrim: '#000000B3',
  crust: '#FF8A5F',
  crustText: '#FF9D79',
  crustWash: '#40241A',
  honey: '#FFD073',
  honeyWash: '#3A2D14',
  honeyEdge: '#FFD073',
  mint: '#6CC7B7',
  mintText: '#8AD6C8',
  mintWash: '#1E332F',
  fig: '#D592C0',
  onFig: INK,
  bar: '#30251E',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 18, gutter: 22, xl: 30 } as const;
export const corner = { field: 14, button: 18, card: 24, round: 999 } as const;
export const size = { outline: 2, target: 48, button: 54, knuckle: 56, icon: 22 } as const;

export const fonts = {
  title: 'BricolageGrotesque_700Bold',
  text: 'NunitoSans_400Regular',
  strong: 'NunitoSans_800ExtraBold',
  number: 'SpaceGrotesk_700Bold',
} as const;

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

/** Digits of one width, so that a countdown doesn't jitter. */
function figures(fontSize: number, lineHeight: number): TextStyle {
  return { ...face(fonts.number, fontSize, lineHeight), fontVariant: ['tabular-nums'] };
}

export const textStyles = {
  screenTitle: { ...face(fonts.title, 36, 42), letterSpacing: -0.7 },
  cardTitle: { ...face(fonts.title, 25, 30), letterSpacing: -0.4 },
  heading: face(fonts.title, 20, 25),
  body: face(fonts.text, 17, 24),
  bodyStrong: face(fonts.strong, 17, 22),
  small: face(fonts.text, 15, 21),
  smallStrong: face(fonts.strong, 15, 20),
  caption: face(fonts.text, 13, 18),
  captionStrong: face(fonts.strong, 13, 18),
  tiny: face(fonts.strong, 11, 14),
  overline: { ...face(fonts.strong, 12, 16), letterSpacing: 1.3, textTransform: 'uppercase' },
  figureHuge: { ...figures(56, 64), letterSpacing: -1.5 },
  figureLarge: { ...figures(30, 36), letterSpacing: -0.6 },
  figure: { ...figures(22, 28), letterSpacing: -0.4 },
  figureSmall: figures(15, 20),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** With the phone's text size, what is already large or lives in a fixed bar grows less than prose. */
export const mostGrowth: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.1,
  cardTitle: 1.3,
  heading: 1.3,
  overline: 1.4,
  tiny: 1.1,
  figureHuge: 1,
  figureLarge: 1.3,
  figure: 1.5,
};
