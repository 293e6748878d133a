import { OpenBites } from '@/shared/ui/bites/OpenBites';
import { Deferred } from '@/shared/ui/page/Deferred';
import { TabScreen } from '@/shared/ui/page/TabScreen';
import { DueReminders } from '@/shared/ui/reminders/DueReminders';
import { LastUpdatedBanner, MissingScore } from '@/shared/ui/score/ScoreStatus';

import { CurrentDetails } from './components/CurrentDetails';
import { Elsewhere } from './components/Elsewhere';
import { FirstAidLink } from './components/FirstAidLink';
import { GaugeCard } from './components/GaugeCard';
import { PlaceStrip } from './components/PlaceStrip';
import { TodayTitle } from './components/TodayTitle';
import { WeekStrip } from './components/WeekStrip';
import { useTodayData } from './useTodayData';

export function TodayScreen() {
  const { mode, place, places, choosePlace, input, current, status, ...data } = useTodayData();

  return (
    <TabScreen onRefresh={data.pull} refreshing={data.pulling}>
      <TodayTitle place={place} timeZone={data.timeZone} status={status} />
      {places.length > 1 && <PlaceStrip places={places} mode={data.placesMode} chosenId={place.id} onChoose={choosePlace} />}
      {current && <LastUpdatedBanner status={status} />}
      {current ? <GaugeCard moment="now" {...current} /> : <MissingScore status={status} />}
      <Deferred>
        <DueReminders />
        {input && <WeekStrip input={input} placeId={place.id} />}
        <OpenBites />
        <FirstAidLink mode={mode} />
        {current && <CurrentDetails credit={data.credit} {...current} />}
        <Elsewhere hasSavedPlaces={places.length > 1} placeId={place.id} outings={data.outings} />
      </Deferred>
    </TabScreen>
  );
}
