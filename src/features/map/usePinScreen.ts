import { isNearby } from '@/shared/domain/pin';
import { useHome } from '@/shared/queries/home';
import { useRecords } from '@/shared/queries/records';
import { useNow } from '@/shared/state/clock';
import { useSettings } from '@/shared/state/settings';
import { pinsTable } from '@/shared/storage/pins';

import { entryOf } from './pinEntries';
import { usePinWriter } from './usePinWriter';

/** Null once the pin is deleted, which an old notification can still lead to. */
export function usePinScreen(id: string) {
  const pin = useRecords(pinsTable).find((candidate) => candidate.id === id);
  const isReminded = useSettings(({ larvaEnabled }) => larvaEnabled);
  const home = useHome();
  const now = useNow();
  const writer = usePinWriter();

  if (!pin) return null;
  const entry = entryOf(pin, now);
  const reminderAt = [entry.countdown?.reminderAt, entry.countdown?.dueAt].find((at) => isReminded && at && at > now) ?? null;
  return { entry, reminderAt, isNearHome: isNearby(pin, home), writer };
}
