import { useTranslation } from 'react-i18next';

import type { Outlook } from '@/shared/domain/risk/outlook';
import type { Moment } from '@/shared/domain/risk/result';
import { useFormat } from '@/shared/i18n/useFormat';
import { useLargeText } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { outlook: Outlook; moment: Moment; fetchedAt: string; credit?: string };

function Reading({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const largeText = useLargeText();
  return (
    <Row accessible style={{ flexGrow: 1, flexBasis: largeText ? '100%' : '40%' }}>
      <Icon name={icon} />
      <Stack fill gap="none">
        <Text variant="caption" muted>
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Stack>
    </Row>
  );
}

export function WeatherCard({ outlook: { hour, day }, moment, fetchedAt, credit }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card caption={t(`today.weather.${moment}`)} aside={t('today.weather.fetched', { time: format.dateTime(new Date(fetchedAt)) })}>
      <Text variant="figure">{format.temperature(hour.tempC)}</Text>
      <Row wrap gap="md" align="flex-start">
        <Reading icon="water-outline" label={t('today.weather.humidity')} value={format.percent(hour.rhPct)} />
        <Reading icon="flag-outline" label={t('today.weather.wind')} value={format.wind(hour.windKmh)} />
        {day && (
          <>
            <Reading
              icon="thermometer-outline"
              label={t('today.weather.range')}
              value={[day.tMinC, day.tMaxC].map(format.temperature).join(' / ')}
            />
            <Reading icon="rainy-outline" label={t('today.weather.rain')} value={format.rain(day.precipSumMm)} />
          </>
        )}
      </Row>
      {credit ? (
        <Text variant="caption" muted>
          {credit}
        </Text>
      ) : null}
    </Card>
  );
}
