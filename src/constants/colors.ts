const LIGHT = {
  background: '#F5F5FA',
  surface: '#FFFFFF',
  /** Keys, tracks and other things set into a card. */
  sunken: '#EBEBF0',
  line: '#E1E1E6',
  /** The edge of a control, at 3 to 1 against a card. */
  outline: '#8B8B96',
  text: '#1A1A1E',
  muted: '#5C5C66',
  /** Mint is a fill only. Text and icons take `accent`. */
  mint: '#7DD3A8',
  onMint: '#0A0A0C',
  accent: '#136B47',
  accentSoft: '#DDF3E8',
  danger: '#B3261E',
  dangerSoft: '#FCE6E4',
  warning: '#855000',
  warningSoft: '#FDF0DA',
  graph: '#2F9E6E',
  graphNegative: '#D9655C',
  inverse: '#26262E',
  onInverse: '#FFFFFF',
  scrim: 'rgba(10, 10, 12, 0.5)',
};

export type ColorScheme = typeof LIGHT;

const DARK: ColorScheme = {
  background: '#0A0A0C',
  surface: '#1E1E26',
  sunken: '#2C2C38',
  line: '#34343F',
  outline: '#77778A',
  text: '#F0ECE4',
  muted: '#ABA7B5',
  mint: '#7DD3A8',
  onMint: '#0A0A0C',
  accent: '#7DD3A8',
  accentSoft: '#1F3A2F',
  danger: '#FF9189',
  dangerSoft: '#432526',
  warning: '#F2B866',
  warningSoft: '#3A2D17',
  graph: '#7DD3A8',
  graphNegative: '#F08A82',
  inverse: '#3A3A48',
  onInverse: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const SCHEMES = { light: LIGHT, dark: DARK };

/** A background with the two text colours that are readable on it. */
export interface Swatch {
  fill: string;
  text: string;
  muted: string;
}

const ON_DARK = { text: '#FFFFFF', muted: '#E2E4E8' };
const ON_PASTEL = { text: '#1A1A1E', muted: '#44444E' };

/** By `colorIndex`: five dark, then five pastel. */
export const TAB_SWATCHES = [
  { name: 'pine', fill: '#1D6049', ...ON_DARK },
  { name: 'indigo', fill: '#2B4A88', ...ON_DARK },
  { name: 'plum', fill: '#66356E', ...ON_DARK },
  { name: 'brick', fill: '#8A3D2E', ...ON_DARK },
  { name: 'slate', fill: '#424C5A', ...ON_DARK },
  { name: 'mint', fill: '#BCE8D1', ...ON_PASTEL },
  { name: 'sky', fill: '#C4DCF9', ...ON_PASTEL },
  { name: 'lilac', fill: '#DFD0F6', ...ON_PASTEL },
  { name: 'peach', fill: '#FAD3C0', ...ON_PASTEL },
  { name: 'straw', fill: '#F4E5A8', ...ON_PASTEL },
] as const;

/** The strength, as a hex alpha, at which a tab's colour tints the list behind its rows. */
export const TAB_TINT_ALPHA = '12';

/** For the slices of a pie, largest first. They stand out on both the light and the dark card. */
export const SLICE_COLORS = [
  '#2F9E6E',
  '#4F7FDB',
  '#D98A2B',
  '#A268C9',
  '#D9655C',
  '#2AA1B3',
  '#8F9A2E',
  '#D264A0',
  '#7A74E0',
  '#A9795A',
];
