import { pigments } from '@/shared/theme/tokens';

import { inked, lines, wash } from './figure';
import { band, bristles, club, limb, onLimb, onSegment, tapering, walk, type Segment } from '../geometry/limbs';
import { oval, polyline, ray } from '../geometry/paths';
import { heading, mirror, step, type Vec } from '../geometry/vectors';

export type TickLegs = { length: number; width: number; colour: string; rings?: string };

/** Trochanter, femur, genu, tibia and the tarsus in two parts: each one's share of the leg, and how far it bends from the hip's heading. */
const SEGMENTS = [
  { share: 0.12, bend: 0 },
  { share: 0.24, bend: 6 },
  { share: 0.22, bend: 30 },
  { share: 0.2, bend: 54 },
  { share: 0.09, bend: 44 },
  { share: 0.13, bend: 36 },
];

/** Two pairs curl forwards and two backwards. A hip's x is a share of the body's half-width. */
const PAIRS = [
  { hipX: 0.4, hipY: 12, angle: -32, curl: -0.9, length: 1 },
  { hipX: 0.62, hipY: 22, angle: -6, curl: -0.8, length: 0.88 },
  { hipX: 0.76, hipY: 33, angle: 8, curl: 1, length: 0.9 },
  { hipX: 0.84, hipY: 45, angle: 36, curl: 1, length: 1.06 },
];

const THIRD_RIGHT_LEG = 4;

export function drawTickLegs({ length, width, colour, rings }: TickLegs, bodyHalfWidth: number) {
  const legs = PAIRS.flatMap((pair) => {
    const hip: Vec = [pair.hipX * bodyHalfWidth, pair.hipY];
    const joints = walk(
      hip,
      SEGMENTS.map(({ share, bend }) => [pair.angle + bend * pair.curl, share * pair.length * length]),
    );
    return [joints, joints.map(mirror)].map((side) => limb(side, (share) => tapering(width, width * 0.3)(share ** 1.8)));
  });
  const segments = legs.flat();
  const outlines = segments.map(club);
  const feet = legs.flatMap((leg) => leg.slice(-1)).map(({ from, to }) => ({ toe: to, angle: heading(from, to) }));
  const ringed = legs.flatMap((leg) => leg.slice(1, 4));
  const gleam = (segment: Segment) => polyline([onSegment(segment, 0.25, -0.25), onSegment(segment, 0.8, -0.25)]);

  return {
    legs,
    landmark: onLimb(segments, THIRD_RIGHT_LEG * SEGMENTS.length + 2.85, -1),
    parts: [
      () => [
        inked(
          feet.map(({ toe, angle }) => oval(step(toe, angle, 3), 1.2)),
          pigments.straw,
          0.3,
        ),
        lines(
          feet.flatMap(({ toe, angle }) => [-22, 22].map((side) => ray(toe, angle + side, 4.6))),
          pigments.ink,
          0.45,
        ),
      ],
      wash(outlines, colour),
      ...(rings
        ? [
            wash(
              ringed.map((segment) => band(segment, [0.68, 0.98])),
              rings,
            ),
          ]
        : []),
      () => [lines(segments.map(gleam), pigments.chalk, width / 6, 0.3)],
      lines(outlines, pigments.ink, 0.55),
      () => [
        lines(
          segments.flatMap((segment) => bristles(segment, 3, 2.4)),
          pigments.ink,
          0.25,
          0.7,
        ),
      ],
    ],
  };
}
