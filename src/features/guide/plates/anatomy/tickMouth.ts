import { pigments } from '@/shared/theme/tokens';

import { inked, lines, volume, wash } from './figure';
import { blob, curve, oval, polygon } from '../geometry/paths';
import { mirror, points, spread, stretch, symmetric, type Vec } from '../geometry/vectors';

export type TickMouth = { base: keyof typeof BASES; palpLength: number; palpWidth: number; colour: string };

/** How far the base of the mouthparts stands out from the shoulders. */
export const BASE_HEIGHT = 7;

const BASES = {
  square: points('6,-8 9,-6 9.5,2 8.5,5 6,4'),
  sixSided: points('7,-8 15,-1.5 9,5 6,4'),
};

const PALP = points('0.3,0.08 0.08,-0.3 0,-0.75 0.25,-1 0.75,-0.92 1,-0.55 0.92,-0.15 0.75,0.08');
const HYPOSTOME = symmetric(points('0,-0.96 0.7,-0.86 1,-0.4 1.2,0.1'));

export function drawTickMouth({ base, palpLength, palpWidth, colour }: TickMouth) {
  const onBase = (outline: Vec[], width: number, offset: number) =>
    stretch(outline, width, palpLength).map(([x, y]): Vec => [x + offset, y - BASE_HEIGHT]);
  const palp = onBase(PALP, palpWidth, 2.6);
  const palpJoint = onBase(points('0.02,-0.6 0.5,-0.63 1,-0.58'), palpWidth, 2.6);
  const teeth = spread(-0.8, -0.3, 6).map((y) =>
    curve(
      onBase(
        [
          [-0.9, y + 0.06],
          [0, y],
          [0.9, y + 0.06],
        ],
        2.2,
        0,
      ),
    ),
  );
  const palpMiddle: Vec = [-2.6 - palpWidth / 2, -BASE_HEIGHT - palpLength * 0.75];
  const baseCorner: Vec = [12, -1.5];

  return {
    landmarks: { palps: palpMiddle, mouthBase: baseCorner },
    parts: [
      inked(blob(onBase(HYPOSTOME, 2.4, 0)), pigments.tan, 0.4),
      () => [lines(teeth, pigments.ink, 0.3, 0.7)],
      ...[palp, palp.map(mirror)].flatMap((outline) => volume(blob(outline), colour, 0.55)),
      () => [lines([curve(palpJoint), curve(palpJoint.map(mirror))], pigments.ink, 0.45)],
      ...volume(polygon(symmetric(BASES[base])), colour, 0.55, [
        () => [wash([oval([-4, -1], 2.3, 1.8), oval([4, -1], 2.3, 1.8)], pigments.ink, 0.45)],
      ]),
    ],
  };
}
