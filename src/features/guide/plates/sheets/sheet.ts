import type strings from '@/shared/i18n/locales/en/plates.json';

import type { Figure, Group, Part } from '../anatomy/figure';
import { place, type Vec } from '../geometry/vectors';

export const SHEET_WIDTH = 320;
export const MARKER_RADIUS = 11;

export type Mark = keyof typeof strings.mark;

/** A numbered marker at `at`, with a leader line if it has a `target`. Its number is its place in the list. */
export type Callout = { mark: Mark; at: Vec; target?: Vec };

/** Everything that is printed on one plate. */
export type Sheet = {
  height: number;
  parts: Part[];
  textured?: boolean;
  callouts: Callout[];
  /** Scientific names, which need no translation. */
  names?: { name: string; at: Vec }[];
  scaleBar?: { mm: number; length: number };
};

/** Puts a figure on a sheet, where a millimetre then measures `unitsPerMm`. */
export function mount<Landmark extends string>(figure: Figure<Landmark>, at: Vec, unitsPerMm: number, turn = 0) {
  const placement = { at, turn, scale: unitsPerMm / figure.unitsPerMm };
  const group: Group = { placement, parts: figure.parts };
  return { group, locate: (landmark: Landmark) => place(figure.landmarks[landmark], placement) };
}
