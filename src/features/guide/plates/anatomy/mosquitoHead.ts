import { pigments } from '@/shared/theme/tokens';

import { inked, lines, volume } from './figure';
import { band, club, onSegment, type Segment, type Span } from '../geometry/limbs';
import { blob, curve, dots, oval, ray } from '../geometry/paths';
import { heading, onArc, points, spread, strew, type Vec } from '../geometry/vectors';

export type MosquitoPalps = { length: number; paleBands: Span[] };

export const PROBOSCIS_LENGTH = 215;

const PROBOSCIS: Segment = { from: [-28, 6], to: [-28 - PROBOSCIS_LENGTH, 8], fromWidth: 10, toWidth: 6 };
const PROBOSCIS_TIP: Segment = { from: PROBOSCIS.to, to: [-48 - PROBOSCIS_LENGTH, 9], fromWidth: 11, toWidth: 5 };
const EYE = points('-26,-14 -8,-27 10,-20 8,0 14,18 -2,28 -22,18');
const ANTENNA_ROOT: Vec = [-28, -16];
const ANTENNA_TIPS = points('-164,-98 -126,-134');

/** A female's antenna: thirteen segments, each with a whorl of short hairs. */
function antenna(tip: Vec) {
  const pull: Vec = [tip[0] * 0.65, tip[1] * 0.45];
  const joints = spread(0, 1, 14).map((share) => onArc(ANTENNA_ROOT, pull, tip, share));
  const whorls = joints
    .slice(1)
    .flatMap((joint, index) => [-50, 50].map((side) => ray(joint, heading(ANTENNA_ROOT, joint) + side, 19 - index * 0.7)));
  return { shaft: curve(joints), whorls };
}

/** A head around the origin, whose proboscis points against x. */
export function drawMosquitoHead(colour: string, mouthColour: string, palps: MosquitoPalps) {
  const palp: Segment = { from: [-28, -4], to: [-28 - palps.length, -14 - palps.length * 0.07], fromWidth: 8, toWidth: 9 };
  const antennae = ANTENNA_TIPS.map(antenna);

  return {
    landmark: onSegment(palp, 0.78),
    parts: [
      lines(
        antennae.map(({ shaft }) => shaft),
        pigments.umber,
        3,
      ),
      () => [
        lines(
          antennae.flatMap(({ whorls }) => whorls),
          pigments.umber,
          1,
        ),
      ],
      inked([band(PROBOSCIS), club(PROBOSCIS_TIP), club(palp)], mouthColour, 1.5),
      ...palps.paleBands.map((span) => inked(band(palp, span), pigments.chalk, 1.2)),
      ...volume(oval([0, 0], 35, 33), colour, 2),
      ...volume(blob(EYE), pigments.soot, 1.5, [() => [lines(dots(strew([-8, 0], 16, 23, 50)), pigments.water, 2, 0.4)]]),
      inked(oval(ANTENNA_ROOT, 7), colour, 1.5),
    ],
  };
}
