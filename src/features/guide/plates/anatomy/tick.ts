import { pigments } from '@/shared/theme/tokens';

import { lines, volume, type Figure } from './figure';
import { drawTickLegs, type TickLegs } from './tickLegs';
import { BASE_HEIGHT, drawTickMouth, type TickMouth } from './tickMouth';
import { drawTickShield, type TickShield } from './tickShield';
import { blob, curve, dots, polyline, ray } from '../geometry/paths';
import { bothSides, heading, mirror, ORIGIN, points, spread, step, stretch, strew, symmetric, type Vec } from '../geometry/vectors';

/** Lengths are hundredths of the body, which runs from the shoulders at the origin down to the rear edge. */
export type Tick = {
  /** With the mouthparts. */
  lengthMm: number;
  body: { halfWidth: number; colour: string; festoons: boolean };
  shield: TickShield;
  mouth: TickMouth;
  legs: TickLegs;
};

export type TickLandmark = 'palps' | 'mouthBase' | 'shield' | 'spot' | 'eye' | 'leg' | 'back' | 'rearEdge';

const BODY_LENGTH = 100;
const WIDEST_AT = 60;
const FESTOONS = 11;

const SHOULDER = points('0,3 0.36,1 0.6,14 0.86,35');
const FURROWS = ['0,68 0,76 0,85', '0.42,58 0.36,70 0.42,82'].map(points);

const unitsPerMmOf = ({ mouth, lengthMm }: Tick) => (BODY_LENGTH + BASE_HEIGHT + mouth.palpLength) / lengthMm;

/** An unfed female from above, head up. */
export function drawTick(tick: Tick): Figure<TickLandmark> {
  const { body, shield, mouth, legs } = tick;
  const fit = (outline: Vec[]) => stretch(outline, body.halfWidth, 1);
  /** A point on the rear half of the body's edge, or `inset` inside it. */
  const onRim = (angle: number, inset = 0): Vec => {
    const [x, y] = step(ORIGIN, angle, 1);
    return [x * (body.halfWidth - inset), WIDEST_AT + y * (BODY_LENGTH - WIDEST_AT - inset)];
  };

  const notches = body.festoons ? spread(28, 152, FESTOONS + 1) : [];
  const rear = spread(28, 152, FESTOONS * 2 + 1).map((angle, index) => onRim(angle, body.festoons && index % 2 === 0 ? 0.9 : 0));
  const front = symmetric(fit(SHOULDER).reverse().map(mirror));
  const outline = blob([...front, onRim(0), ...rear, onRim(180)]);

  const rimGroove = curve(spread(-28, 208, 12).map((angle) => onRim(angle, body.festoons ? 7.5 : 4.5)));
  const grooves = [rimGroove, ...notches.map((angle) => polyline([onRim(angle, 1), onRim(angle, 7.5)]))];
  const furrows = FURROWS.map(fit).flatMap(bothSides).map(curve);
  const pores = (count: number) => strew([0, WIDEST_AT], body.halfWidth * 0.9, 36, count);

  const legParts = drawTickLegs(legs, body.halfWidth);
  const shieldParts = drawTickShield(shield);
  const mouthParts = drawTickMouth(mouth);

  return {
    unitsPerMm: unitsPerMmOf(tick),
    landmarks: { ...shieldParts.landmarks, ...mouthParts.landmarks, leg: legParts.landmark, back: onRim(130, 14), rearEdge: onRim(79, 3) },
    parts: [
      ...legParts.parts,
      ...volume(outline, body.colour, 0.7, [
        () => [lines(furrows, pigments.ink, 3.2, 0.14), lines(furrows, pigments.ink, 0.7, 0.45), lines(grooves, pigments.straw, 2.2, 0.22)],
        lines(grooves, pigments.ink, 0.8, 0.75),
        () => [
          lines(dots(pores(150)), pigments.ink, 0.55, 0.35),
          lines(
            pores(46).map((pore) => ray(pore, heading(ORIGIN, pore), 1.8)),
            pigments.straw,
            0.3,
            0.6,
          ),
        ],
      ]),
      ...shieldParts.parts,
      ...mouthParts.parts,
    ],
  };
}

const SWOLLEN_BODY = symmetric(points('0,0.01 0.05,0.02 0.15,0.13 0.29,0.36 0.33,0.64 0.23,0.91 0,1'));
const SWOLLEN_FURROWS = ['0.05,0.2 0.09,0.34 0.1,0.46', '0.14,0.6 0.13,0.74 0.15,0.86', '0,0.64 0,0.9'].map(points);

/** The same female full of blood. Only the soft body swells: shield, legs and mouthparts keep their size. */
export function drawFedTick(tick: Tick, fedLengthMm: number): Figure {
  const unitsPerMm = unitsPerMmOf(tick);
  const bodyLength = BODY_LENGTH + (fedLengthMm - tick.lengthMm) * unitsPerMm;
  const fit = (outline: Vec[]) => stretch(outline, bodyLength, bodyLength);
  const furrows = lines(SWOLLEN_FURROWS.map(fit).flatMap(bothSides).map(curve), pigments.ink, 5, 0.18);

  return {
    unitsPerMm,
    landmarks: {},
    parts: [
      ...drawTickLegs(tick.legs, tick.body.halfWidth * 1.3).parts,
      ...volume(blob(fit(SWOLLEN_BODY)), pigments.slate, 1, [furrows]),
      ...drawTickShield(tick.shield).parts,
      ...drawTickMouth(tick.mouth).parts,
    ],
  };
}
