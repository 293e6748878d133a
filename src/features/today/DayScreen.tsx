import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/domain/calendar';
import { Button } from '@/shared/ui/Button';
import { WeekdayChoice } from '@/shared/ui/choices/WeekdayChoice';
import { Screen } from '@/shared/ui/page/Screen';
import { LastUpdatedBanner, MissingScore } from '@/shared/ui/score/ScoreStatus';

import { AdviceCard } from './components/AdviceCard';
import { CurveCard } from './components/CurveCard';
import { FactorsCard } from './components/FactorsCard';
import { GaugeCard } from './components/GaugeCard';
import { WeatherCard } from './components/WeatherCard';
import { useDayData } from './useDayData';

type Props = { date: CalendarDate; placeId?: string };

export function DayScreen({ date, placeId }: Props) {
  const { t } = useTranslation();
  const { place, input, dates, day, chooseDate, credit, status } = useDayData(date, placeId);

  return (
    <Screen title={place.name}>
      {input && day ? (
        <>
          <WeekdayChoice dates={dates} value={day.date} onChange={chooseDate} />
          <LastUpdatedBanner status={status} />
          <GaugeCard outlook={day} moment="midday" input={input} />
          <CurveCard
            title={t('today.curve.day')}
            outlook={day}
            footnote={day.mode === 'mosquito' ? t('today.curve.timeOfDay') : undefined}
          />
          <FactorsCard outlook={day} input={input} />
          <AdviceCard result={day} />
          <WeatherCard outlook={day} moment="midday" fetchedAt={input.weather.fetchedAt} credit={credit} />
          <Button
            variant="secondary"
            icon="trail-sign-outline"
            label={t('places.outing.plan')}
            onPress={() => router.navigate({ pathname: '/outings/new', params: { placeId: place.id, date: day.date } })}
          />
        </>
      ) : (
        <MissingScore status={status} />
      )}
    </Screen>
  );
}
