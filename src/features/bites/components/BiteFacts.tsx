import { useTranslation } from 'react-i18next';

import { daysSince, type TickBite } from '@/shared/domain/bite';
import type { CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { Card } from '@/shared/ui/Card';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { bite: TickBite; today: CalendarDate };

export function BiteFacts({ bite, today }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    { label: t('bites.field.person'), value: bite.person ?? t('bites.me') },
    { label: t('bites.field.date'), value: format.date(bite.bittenAt, 'full') },
    { label: t('bites.summary.elapsed'), value: format.number(daysSince(bite, today)) },
    { label: t('bites.field.bodySite'), value: bite.bodySite },
    { label: t('bites.field.notes'), value: bite.notes },
  ].filter(({ value }) => value !== '');

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="title">
        {t(`bites.exposure.${bite.exposure}`)}
      </Text>
      <Stack role="list" gap="sm">
        {facts.map(({ label, value }) => (
          <Row key={label} role="listitem" wrap gap="lg" justify="space-between" style={{ rowGap: 0 }}>
            <Text muted>{label}</Text>
            <Text variant="bodyStrong">{value}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
