import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { weekdayOf, type CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { radius, space, TOUCH_TARGET } from '@/shared/theme/tokens';
import { Stack } from '@/shared/ui/Stack';
import { Strip } from '@/shared/ui/Strip';
import { Text } from '@/shared/ui/Text';

import { RadioTile } from './RadioTile';

type Props = { dates: CalendarDate[]; value: CalendarDate; onChange(date: CalendarDate): void };

const tile = { flexGrow: 1, alignItems: 'center', padding: space.xs, borderRadius: radius.md } as const;

/** One of the forecast's days, with the chosen one spelled out beneath. */
export function WeekdayChoice({ dates, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const room = useSafeAreaFrame().width - 2 * space.lg;
  const minWidth = Math.max(TOUCH_TARGET, Math.floor(room / dates.length));
  // On a narrow phone the week takes from both margins alike.
  const marginHorizontal = (room - minWidth * dates.length) / 2;

  return (
    <Stack gap="sm">
      <Strip role="radiogroup" aria-label={t('today.week.chooseDay')} gap="none" style={{ marginHorizontal }}>
        {dates.map((date) => (
          <RadioTile
            key={date}
            aria-label={format.date(date, 'long')}
            chosen={date === value}
            onPress={() => onChange(date)}
            style={[tile, { minWidth }]}
          >
            {(ink) => (
              <>
                <Text variant="caption" color={ink}>
                  {format.weekday(weekdayOf(date), 'short')}
                </Text>
                <Text variant="subheading" color={date === value ? ink : undefined}>
                  {format.number(new Date(date).getUTCDate())}
                </Text>
              </>
            )}
          </RadioTile>
        ))}
      </Strip>
      <Text muted center>
        {format.date(value, 'long')}
      </Text>
    </Stack>
  );
}
