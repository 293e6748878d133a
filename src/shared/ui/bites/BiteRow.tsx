import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { daysSince, type TickBite, WATCH_DAYS } from '@/shared/domain/bite';
import { statusOf } from '@/shared/domain/biteStatus';
import { useFormat } from '@/shared/i18n/useFormat';
import { useToday } from '@/shared/state/clock';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { rowShape } from '@/shared/ui/rows/RowText';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { BITE_STATUS_LOOKS } from './biteLooks';

type Props = { bite: TickBite };

export function BiteRow({ bite }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const status = statusOf(bite, today);
  const day = daysSince(bite, today);
  const facts = [t(`bites.exposure.${bite.exposure}`), bite.bodySite].filter(Boolean);

  return (
    <Touchable onPress={() => router.navigate(`/bites/${bite.id}`)} style={rowShape}>
      <Stack gap="xs" fill>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="subheading">{bite.person ?? t('bites.me')}</Text>
          <Text variant="captionStrong" muted>
            {bite.closed || day > WATCH_DAYS ? format.date(bite.bittenAt, 'full') : t('bites.dayOf', { day, total: WATCH_DAYS })}
          </Text>
        </Row>
        <Text variant="caption" muted>
          {facts.map(format.isolate).join(' · ')}
        </Text>
        <Badge label={t(`bites.status.${status}`)} {...BITE_STATUS_LOOKS[status]} />
      </Stack>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
