import { useTranslation } from 'react-i18next';

import { phoneDateAt } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { radius, space, tint } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { ProgressArc } from '@/shared/ui/ProgressArc';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { PinEntry } from '../pinEntries';
import { KindGlyph } from './KindGlyph';
import { StatusBadge } from './StatusBadge';

type Props = { entry: PinEntry; reminderAt: Date | null };

export function StatusCard({ entry, reminderAt }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const { pin, countdown } = entry;
  const { fill, ink } = colors.tone[entry.tone];
  const glyph = <KindGlyph kind={pin.kind} size={48} color={ink} />;

  return (
    <Card caption={countdown ? t('map.pin.countdown') : t(`map.${pin.mode}.title`)} aside={countdown && t('common.estimated')}>
      <Stack align="center">
        {countdown ? (
          <ProgressArc size={112} thickness={10} color={fill} fraction={countdown.daysLeft / countdown.days}>
            {glyph}
          </ProgressArc>
        ) : (
          <Stack style={{ padding: space.xl, borderRadius: radius.round, backgroundColor: tint(fill) }}>{glyph}</Stack>
        )}
        <StatusBadge large entry={entry} />
        {countdown && (
          <Text muted center>
            {countdown.stage === 'overdue'
              ? t('map.pin.emerging')
              : t('map.pin.emerges', { date: format.date(phoneDateAt(countdown.dueAt)) })}
          </Text>
        )}
      </Stack>
      <Stack gap="sm" style={{ padding: space.md, borderRadius: radius.md, backgroundColor: colors.well }}>
        {countdown && <Fact name={t('map.pin.reminder')} value={reminderAt ? format.dateTime(reminderAt) : t('map.pin.noReminder')} />}
        <Fact name={t('map.pin.checked')} value={format.dateTime(new Date(pin.lastResetAt))} />
        <Fact name={t('map.pin.added')} value={format.date(phoneDateAt(new Date(pin.createdAt)), 'full')} />
      </Stack>
    </Card>
  );
}

function Fact({ name, value }: { name: string; value: string }) {
  return (
    <Row accessible wrap justify="space-between" style={{ rowGap: 0 }}>
      <Text muted>{name}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}
