import { useDeferredValue, useMemo, useState } from 'react';

import { currentOutlook } from '@/shared/domain/risk/outlook';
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

  // The gauge answers a change of mode first, and up to eleven place cards follow it.
  const placesMode = useDeferredValue(mode);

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
    input,
    current,
    credit: useServerConfig()?.weatherCredit,
    status,
    pull,
    pulling,
  };
}
