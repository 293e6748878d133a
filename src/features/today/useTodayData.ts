import { useMemo, useState } from 'react';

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
    choosePlace,
    outings: usePlannedOutings(),
    input,
    current: useMemo(() => input && currentOutlook(input), [input]),
    week: useMemo(() => (input ? weekOutlook(input) : []), [input]),
    credit: useServerConfig()?.weatherCredit,
    status,
    pull,
    pulling,
  };
}
