import { useTranslation } from 'react-i18next';

import type { PlannedOuting } from '@/shared/queries/places';
import { put, remove, useRecordWriter } from '@/shared/queries/records';
import { useReminderPlan } from '@/shared/queries/reminders';
import { showToast } from '@/shared/state/toast';
import { outingsTable } from '@/shared/storage/outings';
import { useExits } from '@/shared/ui/page/useExits';
import { useAction } from '@/shared/ui/useAction';

import { useOutingWeek } from './useOutingWeek';

export function useOuting({ place, ...outing }: PlannedOuting) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const write = useRecordWriter();

  const restore = useAction(() => write(put(outingsTable, outing)));
  const cancel = useAction(async () => {
    await write(remove(outingsTable, outing.id));
    showToast({ message: t('places.outing.cancelled'), action: { label: t('common.action.undo'), onPress: restore.run } });
    goBack();
  });

  return { week: useOutingWeek(place), reminders: useReminderPlan().filter(({ refIds }) => refIds.includes(outing.id)), cancel };
}
