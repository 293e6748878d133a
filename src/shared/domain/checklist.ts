import type { Mode } from '@stillgrass/contract/mode';

import { DAY_MS } from './calendar';

const LAPSE_MS = 7 * DAY_MS;

const weekly = <Id extends string>(id: Id) => ({ id, recurring: true });
const lasting = <Id extends string>(id: Id) => ({ id, recurring: false });

/** What to do on coming in. An outing's reminders open these too. */
export const BODY_CHECK_ITEMS = [weekly('head'), weekly('torso'), weekly('legs'), weekly('family'), weekly('shower'), weekly('laundry')];

const GROUPS = {
  mosquito: [
    { id: 'containers', items: [weekly('saucers'), weekly('buckets'), weekly('bowls'), weekly('vases')] },
    { id: 'outside', items: [weekly('gutters'), weekly('covers'), weekly('bins'), weekly('pools')] },
    { id: 'fixes', items: [lasting('barrels'), lasting('tires'), lasting('leaks'), lasting('septic')] },
  ],
  tick: [
    { id: 'before', items: [weekly('clothes'), weekly('repellent'), weekly('paths')] },
    { id: 'after', items: BODY_CHECK_ITEMS },
    { id: 'fixes', items: [lasting('garden')] },
  ],
} as const;

type Group = (typeof GROUPS)[Mode][number];

export type ChecklistItemId = Group['items'][number]['id'];
export type ChecklistItem = { id: ChecklistItemId; recurring: boolean };
export type ChecklistGroup = { id: Group['id']; items: readonly ChecklistItem[] };

/** Says that the item with this id was ticked, and when. */
export type ChecklistMark = { id: string; doneAt: string };

export const CHECKLIST_GROUPS: Record<Mode, readonly ChecklistGroup[]> = GROUPS;

/** What to do before going where ticks live. */
export const BEFORE_YOU_GO_ITEMS: readonly ChecklistItem[] = GROUPS.tick[0].items;

export function checklistItems(mode: Mode): ChecklistItem[] {
  return CHECKLIST_GROUPS[mode].flatMap((group) => group.items);
}

/** A mark from over a week ahead was made on a wrong clock, and lapses like an old one. */
export function doneItems(mode: Mode, marks: readonly ChecklistMark[], now: Date): ChecklistItem[] {
  return checklistItems(mode).filter(({ id, recurring }) => {
    const mark = marks.find((each) => each.id === id);
    return mark && (!recurring || Math.abs(now.getTime() - Date.parse(mark.doneAt)) < LAPSE_MS);
  });
}
