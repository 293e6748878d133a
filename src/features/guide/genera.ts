import type { Mode } from '@stillgrass/contract/mode';

export const MOSQUITO_GENERA = ['aedes', 'culex', 'anopheles'] as const;
export const TICK_GENERA = ['hyalomma', 'ixodes', 'dermacentor', 'amblyomma', 'rhipicephalus'] as const;

export type MosquitoGenus = (typeof MOSQUITO_GENERA)[number];
export type TickGenus = (typeof TICK_GENERA)[number];
export type Genus = MosquitoGenus | TickGenus;

/** In the order that the guide lists them. */
export const GENERA: Record<Mode, Genus[]> = { mosquito: [...MOSQUITO_GENERA], tick: [...TICK_GENERA] };

/** Scientific names are the same in every language. */
export const GENUS_NAMES: Record<Genus, string> = {
  aedes: 'Aedes',
  culex: 'Culex',
  anopheles: 'Anopheles',
  hyalomma: 'Hyalomma',
  ixodes: 'Ixodes',
  dermacentor: 'Dermacentor',
  amblyomma: 'Amblyomma',
  rhipicephalus: 'Rhipicephalus',
};

export const isMosquito = (genus: Genus): genus is MosquitoGenus => GENERA.mosquito.includes(genus);
