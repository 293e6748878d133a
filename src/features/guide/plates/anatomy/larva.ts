import { pigments } from '@/shared/theme/tokens';

import { inked, lines, volume, wash, type Group } from './figure';
import { band, club, limb, onSegment, tapering } from '../geometry/limbs';
import { oval, ray } from '../geometry/paths';
import { ORIGIN, spread, step, type Vec } from '../geometry/vectors';

/** The breathing tube. A larva that has one hangs from it; one that has none lies along the surface. */
export type Siphon = { length: number; width: number; colour: string } | null;

const HANGING_ANGLE = -48;
const THORAX: Vec = [-176, 0];
const HEAD: Vec = [-212, 0];

const tuft = (root: Vec, angle: number, length: number) => spread(-18, 18, 3).map((fan) => ray(root, angle + fan, length));

/** A larva under the water's surface, which is the x axis. Its tail is below the origin and its head lies against x. */
export function drawLarva(siphon: Siphon): Group {
  const turn = siphon ? HANGING_ANGLE : 0;
  const up = -90 - turn;
  const abdomen = limb(
    spread(-158, 4, 9).map((x): Vec => [x, 0]),
    tapering(29, 19),
  );
  const saddle = { from: ORIGIN, to: step(ORIGIN, 40, 28), fromWidth: 18, toWidth: 14 };
  const sides = siphon ? [-1, 1] : [1];
  const hairs = [
    ...sides.flatMap((side) => abdomen.flatMap((segment, index) => tuft(onSegment(segment, 0.6, side), side * 85, 24 - index * 2))),
    ...sides.flatMap((side) => [75, 100, 125].flatMap((angle) => tuft(step(THORAX, side * angle, 21), side * angle, 26))),
    ...[10, 100, 125].flatMap((angle) => tuft(saddle.to, angle, 26)),
    ...tuft(step(HEAD, 170, 16), 165, 13),
  ];
  const breathing = siphon
    ? inked(
        band({ from: ORIGIN, to: step(ORIGIN, up, siphon.length), fromWidth: siphon.width, toWidth: siphon.width * 0.6 }),
        siphon.colour,
        1.5,
      )
    : lines(
        abdomen.slice(1).flatMap((segment) => tuft(onSegment(segment, 0.6, -1), up, 9)),
        pigments.ink,
        1.5,
      );

  return {
    placement: { at: [0, siphon?.length ?? 21], turn },
    parts: [
      lines(hairs, pigments.umber, 1.1),
      breathing,
      inked(
        [30, 62].map((angle) => club({ from: saddle.to, to: step(saddle.to, angle, 20), fromWidth: 7, toWidth: 6 })),
        pigments.chalk,
        1,
      ),
      inked([saddle, ...abdomen].map(club), pigments.straw, 1.5),
      lines(ray(THORAX, 0, 172), pigments.tan, 7, 0.7),
      ...volume(oval(HEAD, 17, 16), pigments.tan, 1.5, [wash(oval(step(HEAD, -100, 5), 4), pigments.ink)]),
      ...volume(oval(THORAX, 23, 21), pigments.straw, 1.5),
    ],
  };
}
