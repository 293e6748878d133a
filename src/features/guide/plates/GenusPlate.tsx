import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { memoise } from '@/shared/domain/memoise';
import { useFormat } from '@/shared/i18n/useFormat';
import { pigments, radius } from '@/shared/theme/tokens';
import { Deferred } from '@/shared/ui/page/Deferred';

import { isMosquito, type Genus } from '../genera';
import { Artwork } from './Artwork';
import { Plate } from './Plate';
import { GENUS_SHEETS } from './sheets/genusSheets';
import { drawThumbnail, THUMBNAIL_SIDE } from './sheets/thumbnails';
import { MOSQUITOES, TICKS } from './specimens';

const sheetOf = memoise((genus: Genus) => GENUS_SHEETS[genus]());
const thumbnailOf = memoise(drawThumbnail);

type Props = { genus: Genus };

export function GenusPlate({ genus }: Props) {
  const { t } = useTranslation();
  const { isolate } = useFormat();
  const caption = isMosquito(genus)
    ? t('plates.caption.mosquito', { species: isolate(MOSQUITOES[genus].species) })
    : t('plates.caption.tick', { species: isolate(TICKS[genus].species) });

  return <Plate sheet={sheetOf(genus)} spokenDescription={t(`plates.spoken.${genus}`)} caption={caption} />;
}

function ThumbnailArtwork({ genus }: Props) {
  return <Artwork parts={thumbnailOf(genus)} />;
}

/** It stands beside the genus's name, so a screen reader skips it. */
export function GenusThumbnail({ genus, size }: Props & { size: number }) {
  return (
    <View aria-hidden style={{ width: size, height: size, backgroundColor: pigments.paper, borderRadius: radius.md, overflow: 'hidden' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIDE} ${THUMBNAIL_SIDE}`}>
        <Deferred>
          <ThumbnailArtwork genus={genus} />
        </Deferred>
      </Svg>
    </View>
  );
}
