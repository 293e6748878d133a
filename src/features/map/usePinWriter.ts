import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { metresBetween } from '@/shared/domain/distance';
import { larvaDaysFor, restartPin, type PinFacts } from '@/shared/domain/larva';
import type { Pin } from '@/shared/domain/pin';
import { useHome } from '@/shared/queries/home';
import { put, remove, useRecordWriter } from '@/shared/queries/records';
import { useWeather, weatherQuery } from '@/shared/queries/weather';
import { useServices } from '@/shared/services/services';
import { requestReminders } from '@/shared/state/reminderPrompt';
import { showToast } from '@/shared/state/toast';
import { pinsTable } from '@/shared/storage/pins';

/** Home's weather stands in for a pin's own up to this far away. */
const SAME_WEATHER_METRES = 50_000;

/** What the pin sheet edits. */
export type PinDraft = Pick<Pin, 'mode' | 'kind' | 'notes' | 'lat' | 'lon'>;

/** Every change to a pin. Each rejects if it could not be saved. */
export function usePinWriter() {
  const { t } = useTranslation();
  const { system, weather } = useServices();
  const queryClient = useQueryClient();
  const write = useRecordWriter();
  const home = useHome();
  const homeWeather = useWeather(home).data;

  return useMemo(() => {
    const save = (...pins: Pin[]) => write(put(pinsTable, ...pins));

    function restarted(pin: PinFacts, now: Date): Pin {
      const ownWeather = queryClient.getQueryData(weatherQuery(weather, pin).queryKey);
      const snapshot = metresBetween(pin, home) <= SAME_WEATHER_METRES ? homeWeather : ownWeather;
      return restartPin(pin, larvaDaysFor(snapshot, now), now);
    }

    async function startCounting(...pins: PinFacts[]) {
      const now = new Date();
      await save(...pins.map((pin) => restarted(pin, now)));
      if (pins.some(({ mode }) => mode === 'mosquito')) requestReminders();
    }

    function offerUndo(message: string, before: Pin[]) {
      const undo = () => save(...before).catch(() => offerUndo(t('common.error.save'), before));
      showToast({ message, action: { label: t('common.action.undo'), onPress: undo } });
    }

    return {
      add: (draft: PinDraft) => startCounting({ ...draft, id: system.newId(), createdAt: new Date().toISOString() }),
      edit: (pin: Pin, draft: PinDraft) => save({ ...pin, ...draft }),
      resolve: (pin: Pin) => save({ ...pin, status: 'resolved' }),
      reopen: (pin: Pin) => startCounting(pin),
      async check(...pins: Pin[]) {
        await startCounting(...pins);
        offerUndo(t('map.toast.checked', { count: pins.length }), pins);
      },
      async delete(pin: Pin) {
        await write(remove(pinsTable, pin.id));
        offerUndo(t('map.toast.deleted'), [pin]);
      },
    };
  }, [t, system, weather, queryClient, write, home, homeWeather]);
}
