import { pigments } from '@/shared/theme/tokens';

import { inked, lines, volume, wash, type Part } from './figure';
import { blob, curve, dots, oval } from '../geometry/paths';
import { bothSides, points, step, stretch, strew, symmetric, type Vec } from '../geometry/vectors';

export type TickShield = {
  outline: keyof typeof OUTLINES;
  halfWidth: number;
  length: number;
  colour: string;
  pattern: 'plain' | 'marbled' | 'spot';
  eyes: 'none' | 'flat' | 'bulging';
};

const OUTLINES = {
  round: points('0,0.06 0.36,0.05 0.52,-0.02 0.72,0.14 0.98,0.46 0.88,0.76 0.48,0.95 0,1'),
  angular: points('0,0.06 0.36,0.05 0.52,-0.03 0.78,0.14 1,0.44 0.8,0.68 0.4,0.94 0,1'),
};

/** The dark ground that shows through the pale enamel of a marbled shield. */
const MARBLING = [
  '0.2,0.06 0.44,0.08 0.34,0.24 0.44,0.36 0.3,0.44 0.16,0.28',
  '0.4,0.5 0.54,0.56 0.66,0.68 0.46,0.78 0.38,0.66 0.28,0.58',
  '0.76,0.24 0.92,0.34 0.96,0.48 0.78,0.6 0.66,0.5 0.74,0.4',
  '0.06,0.46 0.16,0.52 0.12,0.6 0.18,0.68 0.05,0.7',
  '0.52,0.16 0.6,0.2 0.58,0.3 0.5,0.26',
  '0.18,0.8 0.26,0.78 0.24,0.86',
].map(points);

const NECK_GROOVE = points('0.3,0.08 0.26,0.26 0.4,0.52 0.44,0.72');

export function drawTickShield({ outline, halfWidth, length, colour, pattern, eyes }: TickShield) {
  const fit = (shares: Vec[]) => stretch(shares, halfWidth, length);
  const edge = blob(symmetric(fit(OUTLINES[outline])));
  const middle: Vec = [0, length * 0.5];
  const tip: Vec = [0, length * 0.83];
  const eye: Vec = [halfWidth * 0.9, length * 0.42];
  const eyePair = bothSides([eye]).flat();

  const patterns: Record<TickShield['pattern'], Part[]> = {
    plain: [wash(edge, pigments.ink, 0.2)],
    marbled: [
      wash(edge, pigments.chalk, 0.85),
      wash(edge, pigments.straw, 0.5),
      wash(MARBLING.map(fit).flatMap(bothSides).map(blob), colour),
    ],
    spot: [wash(oval(tip, 9, 7.5), pigments.straw)],
  };
  const eyeParts: Record<TickShield['eyes'], Part[]> = {
    none: [],
    flat: [
      inked(
        eyePair.map((centre) => oval(centre, 1.5, 2.6)),
        pigments.straw,
        0.3,
      ),
    ],
    bulging: [
      wash(
        eyePair.map((centre) => oval(centre, 3.8)),
        pigments.ink,
      ),
      ...eyePair.flatMap((centre) => volume(oval(centre, 2.6), pigments.straw, 0.3)),
    ],
  };

  return {
    landmarks: { shield: step(middle, 30, halfWidth * 0.6), spot: step(tip, 0, 9), eye },
    parts: [
      lines(edge, pigments.straw, 2.2, 0.3),
      ...volume(edge, colour, 0.7, [
        ...patterns[pattern],
        () => [
          lines(dots(strew(middle, halfWidth * 0.78, length * 0.42, 70)), pigments.ink, 0.8, 0.5),
          lines(bothSides(fit(NECK_GROOVE)).map(curve), pigments.ink, 1.1, 0.5),
        ],
      ]),
      ...(pattern === 'spot' ? [wash(oval(tip, 6.8, 5.6), pigments.chalk, 0.9)] : []),
      ...eyeParts[eyes],
    ],
  };
}
