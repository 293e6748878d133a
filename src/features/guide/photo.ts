import type { ImageSourcePropType } from 'react-native';

import type { Genus } from './genera';

/** A reference photo that `npm run guide:photos` has bundled. It can't exist without its credit. */
export type GuidePhoto = {
  genus: Genus;
  species: string;
  image: ImageSourcePropType;
  width: number;
  height: number;
  author: string;
  licence: string;
  pageUrl: string;
};
