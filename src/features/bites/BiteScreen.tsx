import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { TickBite } from '@/shared/domain/bite';
import type { CalendarDate } from '@/shared/domain/calendar';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/page/Screen';
import { Stack } from '@/shared/ui/Stack';

import { BiteActions } from './components/BiteActions';
import { BiteOverview } from './components/BiteOverview';
import { SymptomAlert } from './components/SymptomAlert';
import { SymptomChecklist } from './components/SymptomChecklist';
import { WatchCalendar } from './components/WatchCalendar';
import { useBiteWatch } from './useBiteWatch';

type Props = { bite: TickBite };

export function BiteScreen({ bite }: Props) {
  const { t } = useTranslation();
  const page = useRef<ScrollView>(null);
  const checklistTop = useRef(0);
  const jumpTo = (y: number) => page.current?.scrollTo({ y, animated: false });
  const { today, date, chooseDate, answer, urgency, closing, deleting } = useBiteWatch(bite, () => jumpTo(0));

  function fillIn(chosen: CalendarDate) {
    chooseDate(chosen);
    jumpTo(checklistTop.current);
  }

  return (
    <Screen
      title={t(`bites.exposure.${bite.exposure}`)}
      headerEnd={
        <IconButton raised icon="pencil" label={t('common.action.edit')} onPress={() => router.navigate(`/bites/${bite.id}/edit`)} />
      }
      scrollRef={page}
    >
      <Stack gap="lg" onLayout={({ nativeEvent }) => (checklistTop.current = nativeEvent.layout.height)}>
        {urgency && <SymptomAlert bite={bite} urgency={urgency} />}
        <BiteOverview bite={bite} today={today} />
      </Stack>
      <SymptomChecklist bite={bite} date={date} today={today} onChooseDate={chooseDate} onAnswer={answer} />
      <WatchCalendar bite={bite} date={date} today={today} onChooseDate={fillIn} />
      <BiteActions bite={bite} onSetClosed={closing.run} onDelete={deleting.run} />
    </Screen>
  );
}
