import { useState } from 'react';

import { addDays, type CalendarDate } from '@/shared/domain/calendar';
import { isOutingOver } from '@/shared/domain/outing';
import { usePlace, usePlaces } from '@/shared/queries/places';
import { put, remove, useRecords, useRecordWriter } from '@/shared/queries/records';
import { useServices } from '@/shared/services/services';
import { useToday } from '@/shared/state/clock';
import { requestReminders } from '@/shared/state/reminderPrompt';
import { outingsTable } from '@/shared/storage/outings';
import { useExits } from '@/shared/ui/page/useExits';
import { useAction } from '@/shared/ui/useAction';

import { useOutingWeek } from './useOutingWeek';

/** Long enough that a clock set a month ahead costs no outing that is still to come. */
const PAST_KEPT_DAYS = 60;

export type Suggestion = { placeId?: string; date?: CalendarDate };

/** With nothing suggested, the plan starts out as the first saved place, tomorrow. */
export function useOutingPlanner(suggested: Suggestion) {
  const { system } = useServices();
  const { replaceWith } = useExits();
  const write = useRecordWriter();
  const outings = useRecords(outingsTable);
  const today = useToday();
  const places = usePlaces();
  const [placeId, choosePlace] = useState(suggested.placeId ?? (places[1] ?? places[0]).id);
  const [chosenDate, chooseDate] = useState(suggested.date);
  const place = usePlace(placeId);
  const week = useOutingWeek(place);
  const date = week.dates.find((each) => each === chosenDate) ?? addDays(week.today, 1);

  const save = useAction(async () => {
    const id = outings.find((outing) => outing.placeId === place.id && outing.date === date)?.id ?? system.newId();
    const overIds = outings.filter((outing) => isOutingOver(outing, addDays(today, -PAST_KEPT_DAYS))).map((outing) => outing.id);
    await write(remove(outingsTable, ...overIds), put(outingsTable, { id, placeId: place.id, date }));
    requestReminders();
    replaceWith(`/outings/${id}`);
  });

  return { places, place, choosePlace, week, date, chooseDate, save };
}
