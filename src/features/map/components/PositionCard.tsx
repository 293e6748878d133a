import { useTranslation } from 'react-i18next';

import { writeCoordinates } from '@/shared/domain/coordinates';
import { useFormat } from '@/shared/i18n/useFormat';
import { MarkerMap } from '@/shared/map/MarkerMap';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import type { PinEntry } from '../pinEntries';

type Props = { entry: PinEntry; isNearHome: boolean };

export function PositionCard({ entry: { pin, marker }, isNearHome }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const effect = isNearHome ? t('map.pin.nearby') : t('map.pin.far');

  return (
    <Card title={t('map.sheet.position')} aside={format.isolate(writeCoordinates(pin))}>
      {marker && <MarkerMap marker={marker} />}
      <Text muted>{marker ? effect : t('map.pin.resolvedHelp')}</Text>
    </Card>
  );
}
