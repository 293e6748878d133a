import { pigments } from '@/shared/theme/tokens';

import type { MosquitoGenus, TickGenus } from '../genera';
import type { Siphon } from './anatomy/larva';
import type { Mosquito } from './anatomy/mosquito';
import { PROBOSCIS_LENGTH } from './anatomy/mosquitoHead';
import type { Tick } from './anatomy/tick';

const { chalk, chestnut, rust, soot, straw, tan, umber } = pigments;

/** Each genus is drawn as a female of one well-known species. */
type Specimen<Anatomy> = Anatomy & { species: string };

export const MOSQUITOES: Record<MosquitoGenus, Specimen<Mosquito & { siphon: Siphon }>> = {
  aedes: {
    species: 'Aedes albopictus',
    lengthMm: 4.5,
    stance: 'level',
    palps: { length: 48, paleBands: [[0.6, 1]] },
    thorax: { colour: soot, silverMarks: true },
    abdomen: { shape: 'pointed', colour: soot, bands: chalk },
    wing: 'clear',
    legs: { colour: soot, pattern: 'ringed' },
    siphon: { length: 40, width: 21, colour: umber },
  },
  culex: {
    species: 'Culex pipiens',
    lengthMm: 5.5,
    stance: 'level',
    palps: { length: 44, paleBands: [] },
    thorax: { colour: tan, silverMarks: false },
    abdomen: { shape: 'blunt', colour: umber, bands: straw, belly: straw },
    wing: 'clear',
    legs: { colour: umber, pattern: 'plain' },
    siphon: { length: 88, width: 13, colour: tan },
  },
  anopheles: {
    species: 'Anopheles gambiae',
    lengthMm: 5,
    stance: 'tilted',
    palps: {
      length: PROBOSCIS_LENGTH,
      paleBands: [
        [0.36, 0.41],
        [0.62, 0.67],
        [0.86, 1],
      ],
    },
    thorax: { colour: tan, silverMarks: false },
    abdomen: { shape: 'slender', colour: tan },
    wing: 'spotted',
    legs: { colour: umber, pattern: 'speckled' },
    siphon: null,
  },
};

export const TICKS: Record<TickGenus, Specimen<Tick>> = {
  hyalomma: {
    species: 'Hyalomma marginatum',
    lengthMm: 6,
    body: { halfWidth: 34, colour: umber, festoons: true },
    shield: { outline: 'angular', halfWidth: 24, length: 50, colour: umber, pattern: 'plain', eyes: 'bulging' },
    mouth: { base: 'square', palpLength: 20, palpWidth: 5.5, colour: chestnut },
    legs: { length: 104, width: 7.5, colour: rust, rings: straw },
  },
  ixodes: {
    species: 'Ixodes ricinus',
    lengthMm: 3.3,
    body: { halfWidth: 34, colour: rust, festoons: false },
    shield: { outline: 'round', halfWidth: 23, length: 52, colour: soot, pattern: 'plain', eyes: 'none' },
    mouth: { base: 'square', palpLength: 23, palpWidth: 6.5, colour: soot },
    legs: { length: 84, width: 6, colour: umber },
  },
  dermacentor: {
    species: 'Dermacentor reticulatus',
    lengthMm: 4,
    body: { halfWidth: 35, colour: chestnut, festoons: true },
    shield: { outline: 'round', halfWidth: 25, length: 52, colour: umber, pattern: 'marbled', eyes: 'flat' },
    mouth: { base: 'square', palpLength: 12, palpWidth: 8, colour: chestnut },
    legs: { length: 78, width: 8, colour: chestnut },
  },
  amblyomma: {
    species: 'Amblyomma americanum',
    lengthMm: 5,
    body: { halfWidth: 42, colour: chestnut, festoons: true },
    shield: { outline: 'angular', halfWidth: 28, length: 54, colour: chestnut, pattern: 'spot', eyes: 'flat' },
    mouth: { base: 'square', palpLength: 26, palpWidth: 5, colour: tan },
    legs: { length: 88, width: 6, colour: tan },
  },
  rhipicephalus: {
    species: 'Rhipicephalus sanguineus',
    lengthMm: 3,
    body: { halfWidth: 29, colour: chestnut, festoons: true },
    shield: { outline: 'angular', halfWidth: 20, length: 48, colour: chestnut, pattern: 'plain', eyes: 'flat' },
    mouth: { base: 'sixSided', palpLength: 11, palpWidth: 6.5, colour: chestnut },
    legs: { length: 74, width: 6, colour: chestnut },
  },
};

export const IXODES_NYMPH: Tick = {
  ...TICKS.ixodes,
  lengthMm: 1.4,
  body: { ...TICKS.ixodes.body, colour: tan },
};

export const FED_IXODES_MM = 11;
