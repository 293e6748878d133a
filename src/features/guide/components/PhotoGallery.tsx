import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { radius } from '@/shared/theme/tokens';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import { Stack } from '@/shared/ui/Stack';

import type { GuidePhoto } from '../photo';

type Props = { photos: GuidePhoto[]; onOpen(url: string): void };

/** Each credit opens the photo's own page, which has the terms of its licence. */
export function PhotoGallery({ photos, onOpen }: Props) {
  const { t } = useTranslation();
  const { isolate } = useFormat();

  return photos.map(({ image, width, height, species, author, licence, pageUrl }) => (
    <Stack key={pageUrl} gap="xs">
      <Stack accessible role="img" aria-label={t('guide.photo.label', { species })} style={{ aspectRatio: width / height }}>
        <Image source={image} style={{ width: '100%', height: '100%', borderRadius: radius.md }} />
      </Stack>
      <LinkRow
        external
        label={isolate(species)}
        help={t('guide.photo.credit', { author: isolate(author), licence: isolate(licence) })}
        onPress={() => onOpen(pageUrl)}
      />
    </Stack>
  ));
}
