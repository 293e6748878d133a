import { isNearby } from '@/shared/domain/pin';
import { useHome } from '@/shared/queries/home';
import { useRecords } from '@/shared/queries/records';
import { useReminderPlan } from '@/shared/queries/reminders';
import { useNow } from '@/shared/state/clock';
import { pinsTable } from '@/shared/storage/pins';

import { entryOf } from './pinEntries';
import { usePinWriter } from './usePinWriter';

/** Null once the pin is deleted, which an old notification can still lead to. */
export function usePinScreen(id: string) {
  const pin = useRecords(pinsTable).find((candidate) => candidate.id === id);
  const reminder = useReminderPlan().find(({ type, refIds }) => type === 'larva' && refIds.includes(id));
  const home = useHome();
  const now = useNow();
  const writer = usePinWriter();

  return pin ? { entry: entryOf(pin, now), reminderAt: reminder?.fireAt ?? null, isNearHome: isNearby(pin, home), writer } : null;
}
