import { useTranslation } from 'react-i18next';

import { DueReminders } from '@/shared/ui/DueReminders';
import { OpenBites } from '@/shared/ui/OpenBites';
import { LastUpdatedBanner, MissingScore } from '@/shared/ui/ScoreStatus';
import { TabScreen } from '@/shared/ui/TabScreen';

import { AdviceCard } from './components/AdviceCard';
import { CurveCard } from './components/CurveCard';
import { Elsewhere } from './components/Elsewhere';
import { FactorsCard } from './components/FactorsCard';
import { FirstAidLink } from './components/FirstAidLink';
import { GaugeCard } from './components/GaugeCard';
import { PlaceStrip } from './components/PlaceStrip';
import { TodayTitle } from './components/TodayTitle';
import { WeatherCard } from './components/WeatherCard';
import { WeekStrip } from './components/WeekStrip';
import { useTodayData } from './useTodayData';

export function TodayScreen() {
  const { t } = useTranslation();
  const { mode, place, places, choosePlace, outings, input, current, week, credit, status, pull, pulling } = useTodayData();

  return (
    <TabScreen onRefresh={pull} refreshing={pulling}>
      <TodayTitle place={place} timeZone={input?.weather.timeZone} status={status} />
      {places.length > 1 && <PlaceStrip places={places} mode={mode} chosenId={place.id} onChoose={choosePlace} />}
      {current && <LastUpdatedBanner status={status} />}
      {input && current ? <GaugeCard outlook={current} moment="now" input={input} /> : <MissingScore status={status} />}
      <DueReminders />
      {input && week.length > 0 && <WeekStrip week={week} now={input.at} placeId={place.id} />}
      <OpenBites />
      <FirstAidLink mode={mode} />
      {input && current && (
        <>
          <FactorsCard outlook={current} input={input} />
          <CurveCard title={t('today.curve.coming')} outlook={current} />
          <AdviceCard result={current} />
          <WeatherCard outlook={current} moment="now" fetchedAt={input.weather.fetchedAt} credit={credit} />
        </>
      )}
      <Elsewhere hasSavedPlaces={places.length > 1} placeId={place.id} outings={outings} />
    </TabScreen>
  );
}
