import { authorTable } from './author';
import { bitesTable } from './bites';
import { checklistTable } from './checklist';
import { errandsTable } from './errands';
import { createPins } from './migrations/001-pins';
import { createReminders } from './migrations/002-reminders';
import { createChecklist } from './migrations/003-checklist';
import { createBites } from './migrations/004-bites';
import { createPlaces } from './migrations/005-places';
import { createOutbox } from './migrations/006-outbox';
import { createAuthor } from './migrations/007-author';
import { outingsTable } from './outings';
import { ownPostsTable } from './ownPosts';
import { pinsTable } from './pins';
import { placesTable } from './places';
import { remindersTable } from './reminders';
import type { Table } from './table';

/** `PRAGMA user_version` counts how many have run. Add to the end; never change one that is released. */
export const MIGRATIONS = [createPins, createReminders, createChecklist, createBites, createPlaces, createOutbox, createAuthor];

export const TABLES: Table<{ id: string }>[] = [
  pinsTable,
  remindersTable,
  checklistTable,
  bitesTable,
  placesTable,
  outingsTable,
  ownPostsTable,
  errandsTable,
  authorTable,
];
