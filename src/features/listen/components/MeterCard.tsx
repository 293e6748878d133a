import { useTranslation } from 'react-i18next';
import type { StoreApi } from 'zustand';

import type { ToneReading } from '@/shared/domain/sound/toneMeter';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';

import { BarSpectrum } from './BarSpectrum';
import { Frequency } from './Frequency';

type Props = { readings: StoreApi<ToneReading>; listening: boolean; onStart(): void; onStop(): void };

export function MeterCard({ readings, listening, onStart, onStop }: Props) {
  const { t } = useTranslation();

  return (
    <Card
      caption={t('listen.frequency')}
      aside={listening ? <Badge tone="low" icon="mic" label={t('listen.on')} /> : <Badge icon="mic-off" label={t('listen.off')} />}
    >
      <Frequency readings={readings} />
      <BarSpectrum readings={readings} />
      {listening ? (
        <Button variant="secondary" icon="stop" label={t('listen.stop')} onPress={onStop} />
      ) : (
        <Button icon="mic" label={t('listen.start')} onPress={onStart} />
      )}
    </Card>
  );
}
