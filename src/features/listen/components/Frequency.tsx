import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import type { ToneReading } from '@/shared/domain/sound/toneMeter';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useHertz } from '../useHertz';

type Props = { readings: StoreApi<ToneReading> };

/** Not a live region: a screen reader that spoke every change would be the loudest tone in the room. */
export function Frequency({ readings }: Props) {
  const { t } = useTranslation();
  const hertz = useHertz();
  const hz = useStore(readings, ({ peakHz }) => peakHz && Math.round(peakHz));
  const variant = useLargeText() ? 'figure' : 'gauge';
  const { lineHeight } = useTheme().textStyle(variant);

  return (
    <Stack align="center" justify="center" style={{ minHeight: lineHeight }}>
      {hz === null ? (
        <Text variant="heading" muted center>
          {t('listen.noTone')}
        </Text>
      ) : (
        <Text variant={variant} center style={{ fontVariant: ['tabular-nums'] }}>
          {hertz(hz)}
        </Text>
      )}
    </Stack>
  );
}
