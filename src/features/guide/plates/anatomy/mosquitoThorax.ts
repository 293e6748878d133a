import { pigments } from '@/shared/theme/tokens';

import { inked, lines, volume, wash, type Figure, type Part } from './figure';
import { blob, curve, oval, polyline, ray } from '../geometry/paths';
import { bothSides, heading, ORIGIN, points, strew, symmetric } from '../geometry/vectors';

export type MosquitoThorax = { colour: string; silverMarks: boolean };

const HUMP = points('-68,-16 -58,-48 -22,-62 24,-54 58,-38 64,-26 76,-14');
const UNDERSIDE = points('70,20 44,46 4,56 -32,40 -56,14');
const HIPS = ['-44,20 -18,36 -24,66 -36,68', '-8,44 18,44 12,76 0,76', '24,38 48,30 42,68 30,70'].map(points);
const SEAMS = [
  '-66,-12 -40,-18 -14,-12 24,-22 62,-27',
  '-40,-18 -34,6 -44,28',
  '-14,-12 -20,16 -8,52',
  '24,-22 16,10 24,52',
  '46,-24 50,10 40,46',
  '-19,20 0,12 16,14',
].map(points);
const SILVER_PATCHES = [
  '-56,-2 -42,-6 -42,6 -50,10',
  '-14,2 6,-8 8,0 -8,10',
  '-6,32 8,26 12,42 2,44',
  '26,-4 40,-8 42,16 34,8',
  '2,-26 22,-33 24,-27 8,-22',
  '-34,44 -27,44 -29,56',
].map(points);

/** The thorax from the side, around the origin. */
export function drawMosquitoThorax({ colour, silverMarks }: MosquitoThorax): Part[] {
  const silver = [
    wash(SILVER_PATCHES.map(blob), pigments.chalk),
    lines(curve(points('-62,-26 -52,-45 -21,-57 24,-49 46,-39')), pigments.chalk, 5),
  ];
  const back = strew([2, -36], 50, 20, 60);

  return [
    () => [
      lines(
        back.slice(30).map((root) => ray(root, heading(ORIGIN, root) + 25, 26)),
        pigments.umber,
        1,
      ),
    ],
    inked(HIPS.map(blob), colour, 1.5),
    ...volume(blob([...HUMP, ...UNDERSIDE]), colour, 2, [
      () => [
        lines(
          back.map((scale) => ray(scale, scale[0] * 0.5, 6)),
          pigments.straw,
          1.2,
          0.35,
        ),
        lines(SEAMS.map(curve), pigments.ink, 1.4, 0.6),
      ],
    ]),
    ...(silverMarks ? silver : []),
  ];
}

const BACK = symmetric(points('0,-66 32,-56 52,-18 52,26 36,58 18,72 0,76'));

const BACK_MARKS = {
  line: [lines([curve(points('0,-118 0,-76')), curve(points('0,-60 0,40'))], pigments.chalk, 8)],
  lyre: [
    lines(bothSides(points('20,-50 36,-34 40,-12 26,6 22,30 22,52')).map(curve), pigments.chalk, 7),
    lines(bothSides(points('6,-46 6,30')).map(curve), pigments.chalk, 2.5),
  ],
};

const WING_ROOT = points('128,14 46,4 46,22 84,52 116,62');
const WAIST = points('-34,128 -24,64 24,64 34,128');

/** The start of the wings and the abdomen, left open to show that the body goes on. */
const cutOff = () => [...bothSides(WING_ROOT), WAIST].map(polyline);

/** The head and thorax of an Aedes from above, where its two dengue species differ. */
export const drawAedesBack = (mark: keyof typeof BACK_MARKS): Figure => ({
  unitsPerMm: 100,
  landmarks: {},
  parts: [
    { ...inked(cutOff(), pigments.slate, 2.2), opacity: 0.35 },
    lines(bothSides(points('8,-116 26,-140 50,-156')).map(curve), pigments.umber, 3),
    lines(curve(points('0,-116 0,-164')), pigments.soot, 9),
    ...volume(oval([0, -92], 35, 30), pigments.soot, 2, [
      lines(bothSides(points('8,-119 14,-96 33,-84')).map(curve), pigments.chalk, 2, 0.7),
    ]),
    ...volume(blob(BACK), pigments.soot, 2, [
      lines(
        strew(ORIGIN, 44, 58, 90).map((scale) => ray(scale, 90, 5)),
        pigments.straw,
        1.2,
        0.25,
      ),
    ]),
    wash(
      points('-19,63 0,68 19,63').map((lobe) => oval(lobe, 7, 4)),
      pigments.chalk,
    ),
    ...BACK_MARKS[mark],
  ],
});
