import { countCharacters } from '@stillgrass/contract/limits';

import { currentDayOf, type TickBite } from './bite';
import type { CalendarDate } from './calendar';
import { looksEmpty } from './typedText';

export const BITE_TEXT_MAX = { person: 40, bodySite: 80, notes: 500 } as const;

/** What the form edits. */
export type BiteDraft = Pick<TickBite, 'exposure' | 'person' | 'bittenAt' | 'bodySite' | 'notes'>;

export function draftOf(saved: TickBite | undefined, today: CalendarDate): BiteDraft {
  if (!saved) return { exposure: 'bite', person: null, bittenAt: today, bodySite: '', notes: '' };
  const { exposure, person, bittenAt, bodySite, notes } = saved;
  return { exposure, person, bittenAt, bodySite, notes };
}

/** A bite cannot be in the future, but a saved one may keep its date after the phone's date has gone back. */
export function latestBiteDate(saved: TickBite | undefined, today: CalendarDate): CalendarDate {
  return saved ? currentDayOf(saved, today) : today;
}

export type DraftProblem = 'future_date' | 'missing_name' | 'too_long';

export function problemsOf(draft: BiteDraft, latest: CalendarDate): DraftProblem[] {
  const isTooLong = (field: keyof typeof BITE_TEXT_MAX) => countCharacters(draft[field] ?? '') > BITE_TEXT_MAX[field];
  const problems: DraftProblem[] = [];
  if (draft.bittenAt > latest) problems.push('future_date');
  if (draft.person !== null && looksEmpty(draft.person)) problems.push('missing_name');
  if (isTooLong('person') || isTooLong('bodySite') || isTooLong('notes')) problems.push('too_long');
  return problems;
}

export function trimDraft(draft: BiteDraft): BiteDraft {
  return { ...draft, person: draft.person?.trim() ?? null, bodySite: draft.bodySite.trim(), notes: draft.notes.trim() };
}
