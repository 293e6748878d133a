import type { Pin } from '@/shared/domain/pin';

const BY_KIND = {
  container: ['empty', 'scrub', 'cover'],
  puddle: ['fill', 'leak'],
  gutter: ['unblock', 'scrub'],
  pond: ['fish', 'larvicide'],
  tire: ['shelter', 'scrub'],
  tall_grass: ['mow', 'path', 'bodyCheck'],
  forest_edge: ['barrier', 'path', 'bodyCheck'],
  pasture: ['clothes', 'bodyCheck'],
  leaf_litter: ['rake', 'clothes', 'bodyCheck'],
} as const;

const FOR_OTHER = { mosquito: ['empty', 'scrub', 'cover', 'larvicide'], tick: ['path', 'clothes', 'bodyCheck'] } as const;

export function adviceFor({ mode, kind }: Pin) {
  return kind === 'other' ? FOR_OTHER[mode] : BY_KIND[kind];
}
