import { useMemo, useState } from 'react';

import type { CalendarDate } from '@/shared/domain/calendar';
import { weekOutlook } from '@/shared/domain/risk/outlook';
import { usePlace } from '@/shared/queries/places';
import { useRiskInput, useWeatherStatus } from '@/shared/queries/risk';
import { useServerConfig } from '@/shared/queries/serverConfig';
import { useMode } from '@/shared/state/settings';

export function useDayData(openedDate: CalendarDate, placeId: string | undefined) {
  const [date, chooseDate] = useState(openedDate);
  const place = usePlace(placeId);
  const input = useRiskInput(place, useMode());
  const week = useMemo(() => (input ? weekOutlook(input) : []), [input]);

  return {
    place,
    input,
    dates: week.map((day) => day.date),
    // The chosen day leaves the forecast at midnight.
    day: week.find((day) => day.date === date) ?? week[0],
    chooseDate,
    credit: useServerConfig()?.weatherCredit,
    status: useWeatherStatus(place),
  };
}
