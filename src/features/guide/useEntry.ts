import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@/shared/ui/page/useOpenLink';
import { GUIDE_PHOTOS } from '@assets/guide/photos.generated';
import type { Mode } from '@stillgrass/contract/mode';

import { ENTRIES } from './entries';
import { isMosquito, type Genus } from './genera';

export function useEntry(genus: Genus) {
  const { t } = useTranslation();
  const mode: Mode = isMosquito(genus) ? 'mosquito' : 'tick';
  const { emergency, sources, ...sections } = ENTRIES[genus];

  return {
    mode,
    photos: GUIDE_PHOTOS.filter((photo) => photo.genus === genus),
    lines: (section: keyof typeof sections) => sections[section].map((key) => t(key)),
    emergency: emergency && t(emergency),
    sources,
    openLink: useOpenLink(),
  };
}
