import { mount, type Mark, type Sheet } from './sheet';
import type { Genus } from '../../genera';
import type { Figure } from '../anatomy/figure';
import { drawMosquito } from '../anatomy/mosquito';
import { drawAedesBack } from '../anatomy/mosquitoThorax';
import { drawTick } from '../anatomy/tick';
import type { Vec } from '../geometry/vectors';
import { IXODES_NYMPH, MOSQUITOES, TICKS } from '../specimens';

type Layout<Landmark extends string> = {
  height: number;
  origin: Vec;
  unitsPerMm: number;
  callouts: { mark: Mark; on: NoInfer<Landmark>; at: Vec }[];
  /** Smaller figures beside the main one. They share its scale, so that one bar is true for all. */
  insets?: { mark: Mark; figure: Figure; origin: Vec; at: Vec }[];
};

function layOut<Landmark extends string>(
  figure: Figure<Landmark>,
  { height, origin, unitsPerMm, callouts, insets = [] }: Layout<Landmark>,
): Sheet {
  const main = mount(figure, origin, unitsPerMm);
  return {
    height,
    parts: [main.group, ...insets.map((inset) => mount(inset.figure, inset.origin, unitsPerMm).group)],
    callouts: [
      ...callouts.map(({ mark, on, at }) => ({ mark, at, target: main.locate(on) })),
      ...insets.map(({ mark, at }) => ({ mark, at })),
    ],
    textured: true,
    scaleBar: { mm: 1, length: unitsPerMm },
  };
}

export const GENUS_SHEETS: Record<Genus, () => Sheet> = {
  aedes: () =>
    layOut(drawMosquito(MOSQUITOES.aedes), {
      height: 296,
      origin: [136, 190],
      unitsPerMm: 36,
      callouts: [
        { mark: 'whiteRings', on: 'hindFoot', at: [298, 248] },
        { mark: 'pointedAbdomen', on: 'abdomenTip', at: [252, 248] },
      ],
      insets: [
        { mark: 'whiteLine', figure: drawAedesBack('line'), origin: [66, 70], at: [32, 44] },
        { mark: 'lyre', figure: drawAedesBack('lyre'), origin: [176, 70], at: [142, 44] },
      ],
    }),
  culex: () =>
    layOut(drawMosquito(MOSQUITOES.culex), {
      height: 206,
      origin: [136, 100],
      unitsPerMm: 29.5,
      callouts: [
        { mark: 'brownBack', on: 'thorax', at: [126, 36] },
        { mark: 'bluntAbdomen', on: 'abdomenTip', at: [252, 160] },
        { mark: 'plainLegs', on: 'hindFoot', at: [298, 160] },
        { mark: 'shortPalps', on: 'palps', at: [28, 116] },
      ],
    }),
  anopheles: () =>
    layOut(drawMosquito(MOSQUITOES.anopheles), {
      height: 250,
      origin: [130, 148],
      unitsPerMm: 31,
      callouts: [
        { mark: 'tailUp', on: 'abdomenTip', at: [240, 40] },
        { mark: 'spottedWings', on: 'wing', at: [104, 62] },
        { mark: 'longPalps', on: 'palps', at: [24, 208] },
      ],
    }),
  hyalomma: () =>
    layOut(drawTick(TICKS.hyalomma), {
      height: 298,
      origin: [160, 108],
      unitsPerMm: 27,
      callouts: [
        { mark: 'ringedLegs', on: 'leg', at: [298, 172] },
        { mark: 'darkShield', on: 'shield', at: [298, 128] },
        { mark: 'bulgingEyes', on: 'eye', at: [262, 76] },
        { mark: 'longMouth', on: 'palps', at: [144, 30] },
      ],
    }),
  ixodes: () =>
    layOut(drawTick(TICKS.ixodes), {
      height: 272,
      origin: [130, 90],
      unitsPerMm: 47,
      callouts: [
        { mark: 'darkShield', on: 'shield', at: [270, 118] },
        { mark: 'orangeBody', on: 'rearEdge', at: [138, 238] },
        { mark: 'longMouth', on: 'palps', at: [110, 24] },
      ],
      insets: [{ mark: 'nymph', figure: drawTick(IXODES_NYMPH), origin: [268, 204], at: [268, 166] }],
    }),
  dermacentor: () =>
    layOut(drawTick(TICKS.dermacentor), {
      height: 284,
      origin: [160, 90],
      unitsPerMm: 43,
      callouts: [
        { mark: 'marbledShield', on: 'shield', at: [296, 130] },
        { mark: 'shortMouth', on: 'palps', at: [140, 28] },
        { mark: 'groovedEdge', on: 'rearEdge', at: [176, 264] },
      ],
    }),
  amblyomma: () =>
    layOut(drawTick(TICKS.amblyomma), {
      height: 280,
      origin: [160, 94],
      unitsPerMm: 35,
      callouts: [
        { mark: 'paleSpot', on: 'spot', at: [296, 166] },
        { mark: 'longMouth', on: 'palps', at: [130, 26] },
        { mark: 'groovedEdge', on: 'rearEdge', at: [176, 258] },
      ],
    }),
  rhipicephalus: () =>
    layOut(drawTick(TICKS.rhipicephalus), {
      height: 290,
      origin: [160, 90],
      unitsPerMm: 60,
      callouts: [
        { mark: 'narrowBody', on: 'back', at: [128, 272] },
        { mark: 'sixSidedBase', on: 'mouthBase', at: [186, 30] },
        { mark: 'groovedEdge', on: 'rearEdge', at: [180, 272] },
      ],
    }),
};
