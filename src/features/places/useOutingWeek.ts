import { useMemo } from 'react';

import { addDays, phoneDateAt } from '@/shared/domain/calendar';
import type { Place } from '@/shared/domain/place';
import { placeDateAt } from '@/shared/domain/placeClock';
import { FORECAST_DAYS } from '@/shared/domain/risk/estimate';
import { outingDays } from '@/shared/domain/risk/outingPlan';
import { useRiskInput, useWeatherStatus } from '@/shared/queries/risk';
import { useNow } from '@/shared/state/clock';

/** `dates` can all be planned for, since reminders need no weather. `days` are those of them that have an estimate. */
export function useOutingWeek(place: Place) {
  const now = useNow();
  const mosquito = useRiskInput(place, 'mosquito');
  const tick = useRiskInput(place, 'tick');
  const today = tick ? placeDateAt(tick.weather.timeZone, now) : phoneDateAt(now);

  return {
    today,
    dates: Array.from({ length: FORECAST_DAYS }, (_, ahead) => addDays(today, ahead)),
    days: useMemo(() => (mosquito && tick ? outingDays({ mosquito, tick }) : []), [mosquito, tick]),
    status: useWeatherStatus(place),
  };
}

export type OutingWeek = ReturnType<typeof useOutingWeek>;
