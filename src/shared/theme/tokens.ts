/** Every colour, size and typeface of the app. Paper's theme, the navigator's and the map page's derive from here. */

const light = {
  page: '#e9eff4',
  card: '#ffffff',
  /** A quiet area inside a card: tracks, tiles, fields. */
  well: '#f1f5f8',
  border: '#c9d6de',
  /** The edge of a control, which needs more contrast than the edge of a card. */
  outline: '#758995',
  text: '#20303b',
  muted: '#586b78',
  accent: '#23785c',
  onAccent: '#ffffff',
  scrim: '#0c1f1899',
  shadow: '#20303b14',
  /** `fill` draws shapes. `ink` is text, and stays readable on the fill's own tint. */
  tone: {
    low: { fill: '#23785c', ink: '#145e49' },
    moderate: { fill: '#d9a441', ink: '#755600' },
    high: { fill: '#c9772a', ink: '#94450a' },
    very_high: { fill: '#be4141', ink: '#a32c2c' },
    info: { fill: '#2f6f9f', ink: '#1f567f' },
    neutral: { fill: '#586b78', ink: '#44555f' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tone'];

const dark: Palette = {
  page: '#111a18',
  card: '#1b2925',
  well: '#15211e',
  border: '#324540',
  outline: '#6f877e',
  text: '#ecf5ef',
  muted: '#a8b8ad',
  accent: '#60d394',
  onAccent: '#0c1f18',
  scrim: '#000000a6',
  shadow: '#00000040',
  tone: {
    low: { fill: '#60d394', ink: '#60d394' },
    moderate: { fill: '#e4bb62', ink: '#e4bb62' },
    high: { fill: '#f0954a', ink: '#f0954a' },
    very_high: { fill: '#ff8585', ink: '#ff8585' },
    info: { fill: '#7dbcea', ink: '#7dbcea' },
    neutral: { fill: '#a8b8ad', ink: '#a8b8ad' },
  },
};

export const palettes = { light, dark };

/** The colour at 13% opacity. */
export const tint = (colour: string) => `${colour}21`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 8, md: 14, lg: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;

export const fonts = { heading: 'SpaceGrotesk_700Bold', text: 'NotoSans_400Regular', strong: 'NotoSans_600SemiBold' } as const;

export const typeScale = {
  gauge: { font: 'heading', size: 64, line: 70 },
  figure: { font: 'heading', size: 32, line: 38 },
  title: { font: 'heading', size: 24, line: 30 },
  heading: { font: 'heading', size: 19, line: 25 },
  subheading: { font: 'heading', size: 16, line: 22 },
  body: { font: 'text', size: 15, line: 21 },
  bodyStrong: { font: 'strong', size: 15, line: 21 },
  caption: { font: 'text', size: 12, line: 16 },
  captionStrong: { font: 'strong', size: 12, line: 16 },
  tab: { font: 'strong', size: 11, line: 15 },
} as const;

export type TextVariant = keyof typeof typeScale;

/** The user's text size multiplies the whole type scale. */
export const textSizes = { normal: 1, large: 1.2, larger: 1.5, largest: 2 } as const;

export type TextSize = keyof typeof textSizes;

/** The colours of the guide's plates and the first-aid drawings. Like a printed page, they are the same in both themes. */
export const pigments = {
  paper: '#f7f3e8',
  ink: '#2a2420',
  chalk: '#fffdf7',
  soot: '#26252b',
  umber: '#4b2c1c',
  chestnut: '#8a4222',
  rust: '#c9622a',
  tan: '#a67a42',
  straw: '#ecd9a4',
  slate: '#9a9c96',
  water: '#cfe3e6',
  skin: '#e2b48f',
  skinShade: '#c48e68',
  rash: '#cf5248',
  steel: '#b9c3ca',
  steelShade: '#76848e',
  flesh: '#f3d9c4',
  rinse: '#8ec5e6',
  rinseShade: '#4f97c4',
  pointer: light.accent,
};
