import type { Point } from '@stillgrass/contract/point';

export const HABITATS = ['urban', 'suburban', 'grassland', 'forest', 'pasture'] as const;

export type Habitat = (typeof HABITATS)[number];

export const HOME_ID = 'home';

/** Somewhere that gets an estimate: home, or a saved place. */
export type Place = Point & { id: string; name: string; habitat: Habitat; districtKey: string };
