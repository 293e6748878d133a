import { pigments } from '@/shared/theme/tokens';

import { lines, type Figure } from './figure';
import { drawMosquitoAbdomen, type MosquitoAbdomen } from './mosquitoAbdomen';
import { drawMosquitoHead, type MosquitoPalps } from './mosquitoHead';
import { drawMosquitoLegs, STANCES, type MosquitoLegs, type Stance } from './mosquitoLegs';
import { drawMosquitoThorax, type MosquitoThorax } from './mosquitoThorax';
import { drawFarWing, drawMosquitoWing, WING_SPOT, type MosquitoWing } from './mosquitoWing';
import { ray } from '../geometry/paths';
import { ORIGIN, place, spread, type Placement, type Vec } from '../geometry/vectors';

export type Mosquito = {
  /** From the face to the tip of the abdomen. */
  lengthMm: number;
  stance: Stance;
  palps: MosquitoPalps;
  thorax: MosquitoThorax;
  abdomen: MosquitoAbdomen;
  wing: MosquitoWing;
  legs: MosquitoLegs;
};

export type MosquitoLandmark = 'palps' | 'thorax' | 'wing' | 'abdomenTip' | 'hindFoot';

const BODY_LENGTH = 500;

/** A resting female from the side, facing against x, with her thorax at the origin. */
export function drawMosquito({ lengthMm, stance, palps, thorax, abdomen, wing, legs }: Mosquito): Figure<MosquitoLandmark> {
  const { tilt, surface } = STANCES[stance];
  // A mosquito that rests level is hunched. One that rests tilted is straight from proboscis to tail.
  const isHunched = stance === 'level';
  const body: Placement = { at: ORIGIN, turn: tilt };
  const neck: Placement = isHunched ? { at: [-88, 14], turn: -30 } : { at: [-94, 2] };
  const waist: Placement = { at: [62, 2], turn: isHunched ? 4 : 0 };
  const nearWing: Placement = { at: [30, -26], turn: -14, scale: 1.06 };
  const farWing: Placement = { at: [24, -34], turn: -24 };
  const onBody = (point: Vec, part: Placement) => place(place(point, part), body);

  const head = drawMosquitoHead(thorax.colour, legs.colour, palps);
  const tail = drawMosquitoAbdomen(abdomen);
  const nearLegs = drawMosquitoLegs(legs, stance, 'near');

  return {
    unitsPerMm: BODY_LENGTH / lengthMm,
    landmarks: {
      palps: onBody(head.landmark, neck),
      thorax: place([-20, -40], body),
      wing: onBody(WING_SPOT, nearWing),
      abdomenTip: onBody(tail.landmark, waist),
      hindFoot: nearLegs.landmark,
    },
    parts: [
      () => [
        lines(
          spread(-360, 520, 45).map((x) => ray([x, surface + 2], 125, 18)),
          pigments.tan,
          1.5,
          0.6,
        ),
      ],
      lines(ray([-380, surface + 2], 0, 910), pigments.tan, 3),
      ...drawMosquitoLegs(legs, stance, 'far').parts,
      {
        placement: body,
        parts: [
          { placement: farWing, parts: drawFarWing() },
          { placement: waist, parts: tail.parts },
          { placement: neck, parts: head.parts },
          ...drawMosquitoThorax(thorax),
          { placement: nearWing, parts: drawMosquitoWing(wing) },
        ],
      },
      ...nearLegs.parts,
    ],
  };
}
