import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { CalendarDate } from '@/shared/domain/calendar';
import { type DateRange, weeksOf } from '@/shared/domain/calendarGrid';
import { useFormat } from '@/shared/i18n/useFormat';
import { useToday } from '@/shared/state/clock';
import { radius, space, tint, TOUCH_TARGET, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export type DayLook = { label: string; disabled?: boolean; icon?: IconName; tone?: Tone };

type Props = {
  label: string;
  range: DateRange;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  lookOf(date: CalendarDate): DayLook;
};

const NARROWEST_WEEK = 7 * TOUCH_TARGET;

/**
 * Days in weeks that start on the user's first weekday. To keep them wide enough to tap it reaches into its card's padding,
 * and on the narrowest phones it lies over the card's edges as a panel of its own.
 */
export function DayGrid({ label, range, value, onChange, lookOf }: Props) {
  const format = useFormat();
  const { colors } = useTheme();
  const room = useSafeAreaFrame().width - 2 * space.xl;
  const panel = {
    width: NARROWEST_WEEK + 2,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };

  return (
    <Stack role="radiogroup" aria-label={label} gap="none" style={[{ alignSelf: 'center', width: room }, room < NARROWEST_WEEK && panel]}>
      <Row aria-hidden gap="none" style={{ marginBottom: space.xs }}>
        {Array.from({ length: 7 }, (_, column) => (
          <Text key={column} variant="caption" muted center style={{ flex: 1 }}>
            {format.weekday(format.firstWeekday + column, 'narrow')}
          </Text>
        ))}
      </Row>
      {weeksOf(range, format.firstWeekday).map((week, row) => (
        <Row key={row} gap="none" align="stretch">
          {week.map((date, column) => (
            <View key={column} style={{ flex: 1 }}>
              {date && <Day date={date} chosen={date === value} onPress={() => onChange(date)} {...lookOf(date)} />}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function Day({ date, chosen, onPress, label, disabled, icon, tone }: DayLook & { date: CalendarDate; chosen: boolean; onPress(): void }) {
  const { colors } = useTheme();
  const format = useFormat();
  const isToday = useToday() === date;
  const toned = tone && colors.tone[tone];
  const { ground, ink } = chosen
    ? { ground: toned?.ink ?? colors.accent, ink: colors.onAccent }
    : { ground: toned && tint(toned.fill), ink: toned?.ink ?? (disabled ? colors.outline : colors.text) };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[
        { flexGrow: 1, alignItems: 'center', borderRadius: radius.sm, backgroundColor: ground },
        { borderWidth: 1, borderColor: isToday ? colors.accent : colors.card },
      ]}
    >
      <Text variant={disabled ? 'body' : 'bodyStrong'} color={ink}>
        {format.number(Number(date.slice(-2)))}
      </Text>
      {icon && <Icon name={icon} size={13} color={ink} />}
    </Touchable>
  );
}
