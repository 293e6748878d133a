import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { currentDayOf, dayNumberOf, type TickBite, WATCH_DAYS } from '@/shared/domain/bite';
import { type BiteStatus, statusOf } from '@/shared/domain/biteStatus';
import { useFormat } from '@/shared/i18n/useFormat';
import { useToday } from '@/shared/state/clock';
import type { Tone } from '@/shared/theme/tokens';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { rowShape } from './RowText';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

// None is green: a quiet log must not read as an all-clear.
const BADGES: Record<BiteStatus, { icon: IconName; tone: Tone }> = {
  emergency: { icon: 'alert-circle', tone: 'very_high' },
  facility: { icon: 'warning', tone: 'high' },
  due: { icon: 'time-outline', tone: 'moderate' },
  recorded: { icon: 'checkmark', tone: 'info' },
  ended: { icon: 'flag-outline', tone: 'neutral' },
  closed: { icon: 'archive-outline', tone: 'neutral' },
};

type Props = { bite: TickBite };

export function BiteRow({ bite }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const status = statusOf(bite, today);
  const day = dayNumberOf(bite, currentDayOf(bite, today));
  const facts = [t(`bites.exposure.${bite.exposure}`), bite.bodySite].filter(Boolean);

  return (
    <Touchable onPress={() => router.push(`/bites/${bite.id}`)} style={rowShape}>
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
        <Badge label={t(`bites.status.${status}`)} {...BADGES[status]} />
      </Stack>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
