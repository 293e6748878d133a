import { isMosquito, type Genus } from '../../genera';
import type { Part } from '../anatomy/figure';
import { drawMosquito } from '../anatomy/mosquito';
import type { Stance } from '../anatomy/mosquitoLegs';
import { drawTick } from '../anatomy/tick';
import type { Vec } from '../geometry/vectors';
import { MOSQUITOES, TICKS } from '../specimens';

export const THUMBNAIL_SIDE = 100;

const THORAX_AT: Record<Stance, Vec> = { level: [42, 46], tilted: [44, 54] };

/** A close crop, since at this size the body says more than the tips of the legs. */
export function drawThumbnail(genus: Genus): Part[] {
  if (!isMosquito(genus)) return [{ placement: { at: [50, 32], scale: 0.48 }, parts: drawTick(TICKS[genus]).parts }];

  const mosquito = MOSQUITOES[genus];
  return [{ placement: { at: THORAX_AT[mosquito.stance], scale: 0.125 }, parts: drawMosquito(mosquito).parts }];
}
