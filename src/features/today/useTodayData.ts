import { useDeferredValue, useMemo, useState } from 'react';

import { placeDateAt } from '@/shared/domain/placeClock';
import { currentOutlook, weekOutlook } from '@/shared/domain/risk/outlook';
import { usePlace, usePlaces, usePlannedOutings } from '@/shared/queries/places';
import { useRiskInput, useWeatherStatus } from '@/shared/queries/risk';
import { useServerConfig } from '@/shared/queries/serverConfig';
import { useMode } from '@/shared/state/settings';

export function useTodayData() {
  const [chosenId, choosePlace] = useState<string>();
  const [pulling, setPulling] = useState(false);
  const mode = useMode();
  const place = usePlace(chosenId);
  const input = useRiskInput(place, mode);
  const status = useWeatherStatus(place);
  const current = useMemo(() => {
    const outlook = input && currentOutlook(input);
    return input && outlook && { input, outlook };
  }, [input]);

  // The gauge is drawn first. The place cards, the week and the details, which cost far more, follow in the next frame.
  const placesMode = useDeferredValue(mode);
  const weekInput = useDeferredValue(input);
  const details = useDeferredValue(current, null);

  /** The list's own spinner answers only a pull, not a refresh that runs behind the saved weather. */
  async function pull() {
    setPulling(true);
    await status.refresh();
    setPulling(false);
  }

  return {
    mode,
    place,
    places: usePlaces(),
    placesMode,
    choosePlace,
    outings: usePlannedOutings(),
    timeZone: input?.weather.timeZone,
    today: input && placeDateAt(input.weather.timeZone, input.at),
    current,
    details,
    week: useMemo(() => (weekInput ? weekOutlook(weekInput) : []), [weekInput]),
    credit: useServerConfig()?.weatherCredit,
    status,
    pull,
    pulling,
  };
}
