import { pigments } from '@/shared/theme/tokens';

import { lines, volume, wash } from './figure';
import { band, bristles, limb, onLimb, onSegment, sleeve } from '../geometry/limbs';
import { curve, ray } from '../geometry/paths';
import { spread, strew, type Vec } from '../geometry/vectors';

export type MosquitoAbdomen = { shape: keyof typeof WIDTHS; colour: string; bands?: string; belly?: string };

const ABDOMEN_LENGTH = 310;

const SEGMENTS = 8;

/** The width at each joint, from the thorax to the tip. */
const WIDTHS = {
  pointed: [46, 64, 72, 73, 68, 58, 43, 24, 3],
  blunt: [46, 62, 70, 73, 73, 71, 67, 60, 40],
  slender: [42, 50, 54, 56, 56, 54, 49, 41, 22],
};

/** An abdomen that runs along x from the waist at the origin. */
export function drawMosquitoAbdomen({ shape, colour, bands, belly }: MosquitoAbdomen) {
  const joints = spread(0, ABDOMEN_LENGTH, SEGMENTS + 1).map((x): Vec => [x, 0]);
  const segments = limb(joints, (share) => WIDTHS[shape][Math.round(share * SEGMENTS)] ?? 0);
  const seams = segments.slice(1).map((segment) => curve([onSegment(segment, 0, -1), onSegment(segment, 0.06), onSegment(segment, 0, 1)]));
  const scales = strew([ABDOMEN_LENGTH * 0.45, 0], ABDOMEN_LENGTH * 0.42, 26, 130);

  return {
    landmark: onLimb(segments, 7.2),
    parts: [
      () => [
        lines(
          segments.flatMap((segment) => bristles(segment, 3, 13, 40)),
          pigments.umber,
          0.9,
          0.8,
        ),
      ],
      ...volume(sleeve(segments), colour, 2, [
        ...(belly ? [wash(sleeve(segments, [0.45, 1]), belly, 0.85)] : []),
        () => [
          lines(
            scales.map((scale) => ray(scale, 0, 5)),
            pigments.straw,
            1.2,
            0.22,
          ),
        ],
        ...(bands
          ? [
              wash(
                segments.slice(1, -1).map((segment) => band(segment, [0, 0.32])),
                bands,
              ),
            ]
          : []),
        lines(seams, pigments.ink, 1.6, 0.8),
      ]),
    ],
  };
}
