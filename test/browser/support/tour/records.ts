import type { Page } from '@playwright/test';

import { addDays, DAY_MS } from '@/shared/domain/calendar';
import { markFailedTry, queuePost } from '@/shared/domain/outbox';
import type { Place } from '@/shared/domain/place';
import { bitesTable } from '@/shared/storage/bites';
import { outingsTable } from '@/shared/storage/outings';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { pinsTable } from '@/shared/storage/pins';
import { placesTable } from '@/shared/storage/places';
import { aBite } from '@test/support/bites';
import { aPin } from '@test/support/pins';
import { aPostIn } from '@test/support/posts';

import { HOME } from '../phone';
import { KOCHI } from '../posts';
import { startWithRecords } from '../records';

const TODAY = '2027-09-22';

/** Phone and server both start here, so that every run draws the same dates, scores and level words. */
export const TOUR_TIME = `${TODAY}T18:05+05:30`;

const daysAgo = (days: number) => new Date(Date.parse(TOUR_TIME) - days * DAY_MS);

export const FOREST: Place = {
  id: 'forest',
  name: 'Thattekad forest',
  lat: 10.13,
  lon: 76.69,
  habitat: 'forest',
  districtKey: 'thattekad-in',
};

export const CHILD = 'Anjali';

const PINS = [
  aPin({ id: 'tire', kind: 'tire', notes: 'Behind the shed', lat: HOME.lat + 0.002, lastResetAt: daysAgo(6).toISOString() }),
  aPin({ id: 'gutter', kind: 'gutter', lon: HOME.lon + 0.002, lastResetAt: daysAgo(9).toISOString() }),
  aPin({ id: 'barrel', lon: HOME.lon - 0.002, lastResetAt: daysAgo(1).toISOString() }),
  aPin({ id: 'puddle', kind: 'puddle', status: 'resolved', lastResetAt: daysAgo(20).toISOString() }),
];

const BITES = [
  aBite({
    person: CHILD,
    bittenAt: addDays(TODAY, -12),
    notes: 'Removed with tweezers',
    symptomLog: [
      { date: addDays(TODAY, -11), symptoms: [] },
      { date: addDays(TODAY, -1), symptoms: ['fever', 'headache', 'muscle_aches'] },
    ],
  }),
  aBite({ id: 'old', exposure: 'livestock_blood', bittenAt: addDays(TODAY, -60), bodySite: 'Hand', closed: true }),
];

const REFUSED_POST = markFailedTry(
  { ...queuePost(aPostIn(KOCHI, { caption: 'By the well' }), daysAgo(1)), mayHaveArrived: true },
  'invalid_photo',
  daysAgo(1),
);

const MODERATION = { blockedAuthors: [{ id: 'seller', caption: 'Cheap nets for sale', blockedAt: daysAgo(3) }] };

/** Call it before the app first opens. */
export async function startWithTourRecords(page: Page) {
  await startWithRecords(page, pinsTable, PINS);
  await startWithRecords(page, bitesTable, BITES);
  await startWithRecords(page, placesTable, [FOREST]);
  await startWithRecords(page, outingsTable, [{ id: 'hike', placeId: FOREST.id, date: addDays(TODAY, 1) }]);
  await startWithRecords(page, ownPostsTable, [REFUSED_POST]);
  await page.addInitScript((saved) => localStorage.setItem('moderation', saved), JSON.stringify({ state: MODERATION, version: 0 }));
}
