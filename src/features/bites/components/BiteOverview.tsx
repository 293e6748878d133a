import { useTranslation } from 'react-i18next';

import { daysSince, type TickBite, WATCH_DAYS } from '@/shared/domain/bite';
import type { CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { BITE_STATUS_LOOKS } from '@/shared/ui/bites/biteLooks';
import { Card } from '@/shared/ui/Card';
import { ModeGlyph } from '@/shared/ui/ModeGlyph';
import { Notice } from '@/shared/ui/Notice';
import { ProgressArc } from '@/shared/ui/ProgressArc';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { bite: TickBite; today: CalendarDate };

export function BiteOverview({ bite, today }: Props) {
  const { t } = useTranslation();
  const { fill } = useTheme().colors.tone.info;
  const format = useFormat();
  const largeText = useLargeText();
  const day = daysSince(bite, today);
  const whoAndWhere = [bite.person ?? t('bites.me'), bite.bodySite].filter(Boolean);

  return (
    <Card>
      <Row gap="lg">
        {!largeText && (
          <ProgressArc fraction={Math.min(day / WATCH_DAYS, 1)} size={64} thickness={6} color={fill}>
            <ModeGlyph mode="tick" size={30} color={fill} />
          </ProgressArc>
        )}
        <Stack gap="none" fill>
          <Text role="heading" aria-level={2} variant="heading">
            {day > WATCH_DAYS ? t('bites.status.ended') : t('bites.dayOf', { day, total: WATCH_DAYS })}
          </Text>
          <Text>{whoAndWhere.map(format.isolate).join(' · ')}</Text>
          <Text variant="caption" muted>
            {t('bites.watch.since', { date: format.date(bite.bittenAt, 'full') })}
          </Text>
        </Stack>
      </Row>
      {day >= WATCH_DAYS && <Notice text={t('bites.watch.lateRash')} />}
      {bite.closed && <Notice title={t('bites.status.closed')} text={t('bites.watch.closedHelp')} {...BITE_STATUS_LOOKS.closed} />}
    </Card>
  );
}
