import { useTranslation } from 'react-i18next';

import type { Symptom, TickBite } from '@/shared/domain/bite';
import { historyOf } from '@/shared/domain/biteHistory';
import type { CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Badge } from '@/shared/ui/Badge';
import { BITE_STATUS_LOOKS, DAY_STATUS_LOOKS } from '@/shared/ui/bites/biteLooks';
import { Card } from '@/shared/ui/Card';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { datesLabel, dayNumbersLabel } from '../dayLabels';

type Props = { bite: TickBite; today: CalendarDate };

export function SymptomHistory({ bite, today }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const ruled = { paddingTop: space.md, borderTopWidth: 1, borderTopColor: useTheme().colors.border };

  return (
    <Card title={t('bites.summary.history')}>
      <Stack role="list">
        {historyOf(bite, today).map(({ from, to, symptoms }) => (
          <Row key={from} role="listitem" wrap justify="space-between" style={ruled}>
            <Stack gap="none" style={{ maxWidth: '100%' }}>
              <Text variant="bodyStrong">{dayNumbersLabel(t, bite, from, to)}</Text>
              <Text variant="caption" muted>
                {datesLabel(format, from, to)}
              </Text>
            </Stack>
            <Findings symptoms={symptoms} />
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

function Findings({ symptoms }: { symptoms: Symptom[] | null }) {
  const { t } = useTranslation();
  if (!symptoms) return <Badge label={t('bites.dayStatus.unrecorded')} {...DAY_STATUS_LOOKS.unrecorded} />;
  if (symptoms.length === 0) return <Badge label={t('bites.dayStatus.none')} {...DAY_STATUS_LOOKS.none} />;

  return (
    <Row wrap gap="xs" style={{ maxWidth: '100%' }}>
      {symptoms.map((symptom) => (
        <Badge
          key={symptom}
          large
          label={t(`bites.symptom.${symptom}`)}
          {...BITE_STATUS_LOOKS[symptom === 'bleeding' ? 'emergency' : 'facility']}
        />
      ))}
    </Row>
  );
}
