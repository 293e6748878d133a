import { pigments } from '@/shared/theme/tokens';
import type { Mode } from '@stillgrass/contract/mode';

import { mount, SHEET_WIDTH, type Callout, type Sheet } from './sheet';
import { GENUS_NAMES, MOSQUITO_GENERA, type TickGenus } from '../../genera';
import { lines, wash, type Part } from '../anatomy/figure';
import { drawLarva } from '../anatomy/larva';
import { drawMosquito } from '../anatomy/mosquito';
import { drawFedTick, drawTick } from '../anatomy/tick';
import { polygon, ray } from '../geometry/paths';
import type { Vec } from '../geometry/vectors';
import { FED_IXODES_MM, IXODES_NYMPH, MOSQUITOES, TICKS } from '../specimens';

function compareMosquitoes(): Sheet {
  const height = 262;
  const waterLine = 152;
  const columns = MOSQUITO_GENERA.map((genus, index) => ({ genus, x: 56 + index * 104 }));
  return {
    height,
    callouts: columns.map(({ genus, x }) => ({ mark: genus, at: [x, 22] })),
    names: columns.map(({ genus, x }) => ({ name: GENUS_NAMES[genus], at: [x, 50] })),
    parts: [
      wash(
        polygon([
          [0, waterLine],
          [SHEET_WIDTH, waterLine],
          [SHEET_WIDTH, height],
          [0, height],
        ]),
        pigments.water,
      ),
      lines(ray([0, waterLine], 0, SHEET_WIDTH), pigments.slate, 1),
      ...columns.flatMap(({ genus, x }): Part[] => [
        { placement: { at: [x - 9, 102], scale: 0.108 }, parts: drawMosquito(MOSQUITOES[genus]).parts },
        {
          placement: { at: [x + (MOSQUITOES[genus].siphon ? 18 : 32), waterLine], scale: 0.34 },
          parts: [drawLarva(MOSQUITOES[genus].siphon)],
        },
      ]),
    ],
  };
}

const TICK_UNITS_PER_MM = 15;
const TICK_BAR_MM = 5;

const TICKS_BY_SIZE: { genus: TickGenus; origin: Vec; nameY: number }[] = [
  { genus: 'hyalomma', origin: [90, 64], nameY: 180 },
  { genus: 'amblyomma', origin: [240, 64], nameY: 180 },
  { genus: 'dermacentor', origin: [60, 244], nameY: 322 },
  { genus: 'ixodes', origin: [164, 244], nameY: 322 },
  { genus: 'rhipicephalus', origin: [260, 244], nameY: 322 },
];

const compareTicks = (): Sheet => ({
  height: 454,
  parts: [
    ...TICKS_BY_SIZE.map(({ genus, origin }) => mount(drawTick(TICKS[genus]), origin, TICK_UNITS_PER_MM)),
    mount(drawTick(IXODES_NYMPH), [50, 394], TICK_UNITS_PER_MM),
    mount(drawFedTick(TICKS.ixodes, FED_IXODES_MM), [146, 396], TICK_UNITS_PER_MM, -90),
  ].map(({ group }) => group),
  callouts: [
    ...TICKS_BY_SIZE.map(({ genus, origin: [x, y] }): Callout => ({ mark: genus, at: [x, y - 34] })),
    { mark: 'nymph', at: [50, 368] },
    { mark: 'fed', at: [112, 368] },
  ],
  names: TICKS_BY_SIZE.map(({ genus, origin: [x], nameY }) => ({ name: GENUS_NAMES[genus], at: [x, nameY] })),
  scaleBar: { mm: TICK_BAR_MM, length: TICK_BAR_MM * TICK_UNITS_PER_MM },
});

export const COMPARISON_SHEETS: Record<Mode, () => Sheet> = { mosquito: compareMosquitoes, tick: compareTicks };
