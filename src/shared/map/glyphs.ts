import type { PinKind } from '@/shared/domain/pin';

export type Glyph = PinKind | 'home' | 'here';

export const GLYPH_BOX = 24;
export const GLYPH_STROKE = 1.8;

const circle = (x: number, y: number, r: number) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Outlines as SVG path data, which the app draws with react-native-svg and the map page on its canvas. */
export const GLYPHS: Record<Glyph, string> = {
  container: 'M4.5 9h15l-2 12h-11zM6.5 9a5.5 6 0 0 1 11 0M5.5 14q3.25-2 6.5 0t6.5 0',
  puddle:
    'M12 3q3 3.7 3 5.5a3 3 0 0 1-6 0Q9 6.7 12 3M6.5 13.5C4 14.2 2.5 15.3 2.5 16.5c0 2.2 4.3 4 9.5 4s9.5-1.8 9.5-4c0-1.2-1.5-2.3-4-3M8.5 16q3.5 1.5 7 0',
  gutter: 'M3 4h18v2a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3zM13 9v4.5h4V9M15 16.5q2 2.3 2 3.3a2 2 0 0 1-4 0q0-1 2-3.3',
  pond: 'M3 7q2.25-2.5 4.5 0t4.5 0t4.5 0t4.5 0M3 12q2.25-2.5 4.5 0t4.5 0t4.5 0t4.5 0M3 17q2.25-2.5 4.5 0t4.5 0t4.5 0t4.5 0',
  tire: `${circle(12, 12, 9.5)}${circle(12, 12, 5.5)}M12 12V6.5M12 12l5.2-1.7M12 12l3.2 4.4M12 12l-3.2 4.4M12 12l-5.2-1.7`,
  tall_grass: 'M4 21h16M12 21Q11 10 14 3M9 21Q9 12 5.5 6.5M15 21q0-8 4.5-12M6 21q-.5-4-3-6.5M18 21q.5-3 3-5',
  forest_edge: 'M9 3l4.5 7h-2l4 7h-13l4-7h-2zM9 17v4M15.5 6.5L17 4l3.5 6.5H19l3 6.5h-3M18 17v4',
  pasture: 'M5 21V6.5L7 4l2 2.5V21zM15 21V6.5L17 4l2 2.5V21zM2 10h3M9 10h6M19 10h3M2 16h3M9 16h6M19 16h3',
  leaf_litter: 'M6.5 17.5C2 9 10 4 20 4c0 10-5 18-13.5 13.5zM3.5 20.5L14 10',
  other: `M12 21.5c-4.5-4.5-7-8-7-11.5a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11.5z${circle(12, 10, 2.3)}`,
  home: 'M3 11.5L12 3.5l9 8M5.5 9.5V20H10v-5.5h4V20h4.5V9.5',
  here: `${circle(12, 7.5, 3.5)}M5 20a7 6 0 0 1 14 0z`,
};
