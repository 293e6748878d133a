import { pigments } from '@/shared/theme/tokens';

import type { Placement, Vec } from '../geometry/vectors';

/** One SVG element. However many strokes share a style, they share a shape, which keeps a plate light on a cheap phone. */
export type Shape = {
  path: string;
  fill?: string;
  stroke?: string;
  width?: number;
  opacity: number;
  /** Filled with light and shade, so that what lies under it looks round. */
  shaded?: boolean;
};

/** Hairs, pits and scales. Only a full-size plate shows them, so only it pays for working them out. */
export type Texture = () => Shape[];

export type Group = { placement: Placement; parts: Part[] };
export type Part = Shape | Texture | Group;

/** An animal in its own units, with the places that a call-out can point to. */
export type Figure<Landmark extends string = never> = { parts: Part[]; landmarks: Record<Landmark, Vec>; unitsPerMm: number };

type Paths = string | string[];

const join = (paths: Paths) => [paths].flat().join('');

export const wash = (paths: Paths, fill: string, opacity = 1): Shape => ({ path: join(paths), fill, opacity });

export const lines = (paths: Paths, stroke: string, width: number, opacity = 1): Shape => ({ path: join(paths), stroke, width, opacity });

export const inked = (paths: Paths, fill: string, width: number): Shape => ({ ...lines(paths, pigments.ink, width), fill });

/** A rounded, outlined body part whose markings lie under its shading. */
export const volume = (outline: string, colour: string, width: number, markings: Part[] = []): Part[] => [
  wash(outline, colour),
  ...markings,
  { ...lines(outline, pigments.ink, width), shaded: true },
];
