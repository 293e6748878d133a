import { pigments } from '@/shared/theme/tokens';

import { lines, wash } from './figure';
import { band, bristles, limb, onLimb, tapering, type Segment } from '../geometry/limbs';
import { oval } from '../geometry/paths';
import { ORIGIN, place, points, spread, type Vec } from '../geometry/vectors';

export type MosquitoLegs = { colour: string; pattern: keyof typeof PALE_MARKS };

/** How the body tilts, where the surface lies, and each leg's joints after the hip: knee, ankle and the five of the foot. */
export const STANCES = {
  level: {
    tilt: 0,
    surface: 300,
    near: {
      fore: '-150,150 -196,262 -256,282 -296,290 -326,294 -348,296 -366,297',
      mid: '112,150 96,272 176,288 228,293 266,296 292,297 312,297',
      hind: '232,132 420,96 500,14 526,-62 526,-126 510,-172 488,-204',
    },
    far: {
      fore: '-84,164 -92,262 -140,276 -172,281 -196,283 -214,284 -228,284',
      mid: '176,160 222,256 290,274 334,280 366,283 388,284 406,284',
      hind: '216,104 384,56 440,-34 448,-106 434,-164 410,-202 382,-226',
    },
  },
  tilted: {
    tilt: -42,
    surface: 300,
    near: {
      fore: '-46,176 -96,274 -180,288 -240,293 -284,296 -314,297 -338,297',
      mid: '150,130 116,270 206,287 266,293 308,296 338,297 360,297',
      hind: '246,50 436,-30 530,-140 562,-222 572,-286 570,-330 562,-362',
    },
    far: {
      fore: '22,176 -6,264 -62,276 -100,281 -128,283 -148,284 -164,284',
      mid: '216,124 262,254 344,273 398,280 436,283 462,284 482,284',
      hind: '226,6 390,-92 458,-204 474,-284 472,-344 460,-384 446,-412',
    },
  },
};

export type Stance = keyof typeof STANCES;

const HIPS: Record<'fore' | 'mid' | 'hind', Vec> = { fore: [-30, 64], mid: [6, 74], hind: [36, 66] };
const PAIRS = ['fore', 'mid', 'hind'] as const;

const kneeSpots = (leg: Segment[]) => leg.slice(0, 2).map((segment) => band(segment, [0.93, 1]));

const PALE_MARKS = {
  plain: kneeSpots,
  speckled: (leg: Segment[]) =>
    leg.slice(0, 3).flatMap((segment) => spread(0.25, 0.97, 5).map((along) => band(segment, [along, along + 0.03]))),
  /** Each ring lies at the base of a foot segment. The hind foot has the most, and its last segment is all white. */
  ringed: (leg: Segment[], isHind: boolean) => [
    ...kneeSpots(leg).slice(0, 1),
    ...leg.slice(2, isHind ? 7 : 4).map((segment, index) => band(segment, [0, index === 4 ? 1 : 0.28 + index * 0.1])),
  ],
};

export function drawMosquitoLegs({ colour, pattern }: MosquitoLegs, stance: Stance, side: 'near' | 'far') {
  const { tilt, [side]: joints } = STANCES[stance];
  const legOf = (pair: (typeof PAIRS)[number]) =>
    limb([place(HIPS[pair], { at: ORIGIN, turn: tilt }), ...points(joints[pair])], (share) => tapering(14, 5.5)(Math.sqrt(share)));
  const legs = PAIRS.map(legOf);
  const outlines = legs.flat().map((segment) => band(segment));
  const knees = legs.flatMap((leg) => leg.slice(0, 2)).map(({ to, toWidth }) => oval(to, Math.round(toWidth) / 2));
  const paleMarks = PAIRS.flatMap((pair) => PALE_MARKS[pattern](legOf(pair), pair === 'hind'));
  const opacity = side === 'far' ? 0.55 : 1;

  return {
    legs,
    landmark: onLimb(legOf('hind'), 3.2, 1),
    parts: [
      wash([...outlines, ...knees], colour, opacity),
      wash(paleMarks, pattern === 'ringed' ? pigments.chalk : pigments.straw),
      lines(outlines, pigments.ink, 1.4, opacity),
      () => [
        lines(
          legs.flatMap((leg) => leg.slice(0, 3)).flatMap((segment) => bristles(segment, 5, 8, 28)),
          pigments.ink,
          0.9,
          opacity,
        ),
      ],
    ],
  };
}
