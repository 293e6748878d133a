import { pigments } from '@/shared/theme/tokens';

import { lines, wash, type Part } from './figure';
import { limb, onSegment } from '../geometry/limbs';
import { blob, curve, ray } from '../geometry/paths';
import { distance, heading, points, spread, type Vec } from '../geometry/vectors';

export type MosquitoWing = 'clear' | 'spotted';

const FRONT_EDGE = points('0,-4 60,-18 150,-28 240,-29 296,-18');
const REAR_EDGE = points('316,2 298,24 240,42 160,50 84,44 40,26 22,10');

const VEINS = [
  '4,-3 100,-16 206,-28',
  '4,-1 120,-12 230,-18 298,-16',
  '110,-12 170,-7 232,-7 270,-10 308,-9',
  '232,-7 270,-2 315,0',
  '176,-6 184,3 250,7 310,12',
  '4,1 110,6 226,16 262,16 300,22',
  '226,16 252,25 278,32',
  '4,3 80,14 146,24 200,28 246,40',
  '146,24 176,38 198,47',
  '10,5 70,28 136,49',
].map(points);

/** Blocks of dark scales: the large ones lie along the front edge, the small ones on the veins. */
const EDGE_SPOTS = ['48,-12 78,-17', '112,-20 168,-24', '202,-25 238,-24', '266,-21 288,-16'].map(points);
const VEIN_SPOTS = [
  '166,-7 190,-5',
  '224,-7 246,-7',
  '100,5 128,8',
  '212,15 240,18',
  '136,22 160,27',
  '52,21 72,28',
  '272,9 292,10',
  '214,31 232,36',
  '104,40 120,45',
].map(points);

export const WING_SPOT: Vec = [140, -22];

const wingOutline = () => blob([...FRONT_EDGE, ...REAR_EDGE]);

/** A wing that runs along x from its root at the origin. */
export function drawMosquitoWing(pattern: MosquitoWing): Part[] {
  const outline = wingOutline();
  const fringe = () =>
    limb(REAR_EDGE.slice(0, -1), () => 0).flatMap((edge) =>
      spread(0, 0.9, Math.ceil(distance(edge.from, edge.to) / 5)).map((along) =>
        ray(onSegment(edge, along), heading(edge.from, edge.to) - 105, 11),
      ),
    );
  const spots = [
    lines(curve(points('30,-9 60,-15 150,-24 240,-25 296,-14')), pigments.straw, 11),
    lines(EDGE_SPOTS.map(curve), pigments.ink, 12),
    lines(VEIN_SPOTS.map(curve), pigments.ink, 6.5, 0.9),
  ];

  return [
    wash(outline, pigments.chalk, 0.6),
    wash(outline, pigments.water, 0.55),
    lines(VEINS.map(curve), pigments.umber, 1.7, 0.8),
    () => [lines(fringe(), pigments.umber, 1, 0.7)],
    ...(pattern === 'spotted' ? spots : []),
    lines(outline, pigments.umber, 1.8),
  ];
}

/** The wing behind the body is only hinted at, so that it hides nothing. */
export const drawFarWing = (): Part[] => [
  wash(wingOutline(), pigments.water, 0.45),
  lines([wingOutline(), ...VEINS.map(curve)], pigments.umber, 1.4, 0.3),
];
