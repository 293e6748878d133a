import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { currentDayOf, type TickBite } from '@/shared/domain/bite';
import { type Answer, canRecordOn, raisesAlarm, type Urgency, urgencyOf, withAnswer } from '@/shared/domain/biteSymptoms';
import type { CalendarDate } from '@/shared/domain/calendar';
import { useReviseBite } from '@/shared/queries/bites';
import { remove, useRecordWriter } from '@/shared/queries/records';
import { useToday } from '@/shared/state/clock';
import { showToast } from '@/shared/state/toast';
import { bitesTable } from '@/shared/storage/bites';
import { useExits } from '@/shared/ui/page/useExits';
import { useAction } from '@/shared/ui/useAction';

/** `showTop` brings the top of the page into view, where the warning and the "Closed" notice appear. */
export function useBiteWatch(bite: TickBite, showTop: () => void) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const today = useToday();
  const revise = useReviseBite();
  const write = useRecordWriter();
  // A choice lapses with the day it was made on: the next morning's answers must not land on an old date.
  const [choice, setChoice] = useState<{ date: CalendarDate; madeOn: CalendarDate }>();
  const date = choice?.madeOn === today && canRecordOn(bite, choice.date, today) ? choice.date : currentDayOf(bite, today);
  // A full disk must not keep the warning from someone with a fever.
  const [unsavedUrgency, setUnsavedUrgency] = useState<Urgency | null>(null);

  // Not a `useAction`, which would drop a tick made while the one before it is being saved.
  async function answer(given: Answer, ticked: boolean) {
    const record = (saved: TickBite) => withAnswer(saved, date, given, ticked);
    try {
      await revise(bite.id, record);
      setUnsavedUrgency(null);
    } catch (error) {
      console.warn(error);
      setUnsavedUrgency(urgencyOf(record(bite)));
      showToast({ message: t('common.error.save') });
    }
    if (ticked && raisesAlarm(bite, date, given)) showTop();
  }

  async function setClosed(closed: boolean) {
    await revise(bite.id, (saved) => ({ ...saved, closed }));
    if (closed) showTop();
  }

  return {
    today,
    date,
    chooseDate: (chosen: CalendarDate) => setChoice({ date: chosen, madeOn: today }),
    answer,
    urgency: unsavedUrgency ?? urgencyOf(bite),
    closing: useAction(setClosed),
    deleting: useAction(() => write(remove(bitesTable, bite.id)).then(goBack)),
  };
}
