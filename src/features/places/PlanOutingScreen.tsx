import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { ChoiceChips } from '@/shared/ui/choices/ChoiceChips';
import { HABITAT_ICONS } from '@/shared/ui/choices/HabitatChoice';
import { WeekdayChoice } from '@/shared/ui/choices/WeekdayChoice';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';

import { BeforeYouGoCard } from './components/BeforeYouGoCard';
import { OutingEstimate } from './components/OutingEstimate';
import { useOutingPlanner, type Suggestion } from './useOutingPlanner';

export function PlanOutingScreen(suggested: Suggestion) {
  const { t } = useTranslation();
  const { places, place, choosePlace, week, date, chooseDate, save } = useOutingPlanner(suggested);
  const options = places.map(({ id, name, habitat }) => ({ value: id, label: name, icon: HABITAT_ICONS[habitat] }));

  return (
    <Screen title={t('places.outing.plan')} footer={<Button label={t('places.outing.save')} busy={save.busy} onPress={save.run} />}>
      <ChoiceChips<string> label={t('places.outing.place')} options={options} value={place.id} onChange={choosePlace} />
      <WeekdayChoice dates={week.dates} value={date} onChange={chooseDate} />
      <OutingEstimate week={week} date={date} onChooseDate={chooseDate} />
      <BeforeYouGoCard />
      <Notice icon="notifications" title={t('places.outing.reminders')} text={t('places.outing.remindersHelp')} />
    </Screen>
  );
}
