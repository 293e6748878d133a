import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { SYMPTOMS, type TickBite } from '@/shared/domain/bite';
import { type Answer, canRecordOn, symptomsOn } from '@/shared/domain/biteSymptoms';
import { addDays, type CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { CheckRow } from '@/shared/ui/rows/CheckRow';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { dayNumbersLabel } from '../dayLabels';

type Props = {
  bite: TickBite;
  date: CalendarDate;
  today: CalendarDate;
  onChooseDate(date: CalendarDate): void;
  onAnswer(answer: Answer, ticked: boolean): void;
};

export function SymptomChecklist({ bite, date, today, onChooseDate, onAnswer }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const symptoms = symptomsOn(bite, date);
  const stepTo = (day: CalendarDate) => ({ disabled: !canRecordOn(bite, day, today), onPress: () => onChooseDate(day) });
  const when = [date === today ? t('common.today') : dayNumbersLabel(t, bite, date), format.date(date)];

  return (
    <Card style={{ gap: space.xs, paddingVertical: space.sm }}>
      <Row gap="none" style={{ marginHorizontal: -space.sm }}>
        <IconButton icon="chevron-back" label={t('bites.watch.previous')} {...stepTo(addDays(date, -1))} />
        <Stack gap="none" fill>
          <Text role="heading" aria-level={2} variant="subheading" center>
            {t('bites.dayStatus.symptoms')}
          </Text>
          <Text muted center aria-live="polite">
            {when.join(' · ')}
          </Text>
        </Stack>
        <IconButton icon="chevron-forward" label={t('bites.watch.next')} {...stepTo(addDays(date, 1))} />
      </Row>
      <Divider />
      <Stack gap="none">
        {SYMPTOMS.map((symptom) => (
          <CheckRow
            key={symptom}
            label={t(`bites.symptom.${symptom}`)}
            help={symptom === 'bleeding' ? t('bites.bleedingHelp') : undefined}
            checked={symptoms?.includes(symptom) ?? false}
            onChange={(ticked) => onAnswer(symptom, ticked)}
          />
        ))}
      </Stack>
      <Divider />
      {/* Feeling better by evening must not erase the morning's fever. */}
      <CheckRow
        label={t('bites.dayStatus.none')}
        checked={symptoms?.length === 0}
        disabled={Boolean(symptoms?.length)}
        onChange={(ticked) => onAnswer('none', ticked)}
      />
    </Card>
  );
}
