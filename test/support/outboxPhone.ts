import { queuePost } from '@/shared/domain/outbox';
import { put, remove } from '@/shared/queries/records';
import type { CommunityApi } from '@/shared/services/communityApi';
import { openDatabase } from '@/shared/storage/database';
import { errandsTable } from '@/shared/storage/errands';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { workOutbox } from '@/shell/jobs/outboxWorker';

import { createFakePhotos } from './fakes/photos';
import { aDevice, aPostIn, TOKAT } from './posts';
import { openTestSqlite } from './sqlite';

/** The outbox's worker on real SQLite, with a clock and a connection that the test sets. */
export async function createOutboxPhone(community: CommunityApi) {
  const database = await openDatabase(await openTestSqlite());
  const photos = createFakePhotos();
  const caller = aDevice();
  const read = (table) => table.readAll(database);
  const write = (...changes) => database.write(changes.flatMap(({ statements }) => statements));

  const phone = {
    time: Date.parse('2026-07-01T08:00:00Z'),
    online: true,
    photos,
    onGiveUp: jest.fn(),
    write,
    posts: () => read(ownPostsTable),
    errands: () => read(errandsTable),
    report: (id: string) => write(put(errandsTable, { id, kind: 'report' })),
    discard: (id: string) => write(remove(ownPostsTable, id), put(errandsTable, { id, kind: 'delete' })),

    async queue(scope = TOKAT) {
      const post = queuePost(aPostIn(scope), new Date(phone.time));
      await photos.pick('camera', post.id);
      await write(put(ownPostsTable, post));
      return post.id;
    },

    /** One round. Each call to SQLite, the files or the server is two steps, and at `killAtStep` the worker stops for good. */
    work: ({ killAtStep = Infinity, signal = undefined } = {}) =>
      new Promise((resolve, reject) => {
        let steps = 0;
        const step = () => (steps++ < killAtStep ? undefined : new Promise(() => resolve('killed')));
        const mortal = (calls) =>
          new Proxy(calls, {
            get:
              (_, name) =>
              async (...args) => {
                await step();
                return calls[name](...args).finally(step);
              },
          });

        workOutbox({
          ...mortal({ read, write }),
          community: mortal(community),
          photos: mortal(photos),
          caller: { ...caller, signal },
          isReplaced: () => false,
          isOnline: () => phone.online,
          now: () => new Date(phone.time),
          onGiveUp: phone.onGiveUp,
        }).then(resolve, reject);
      }),

    /** Works, and waits as long as the worker asks, until nothing is left. Gives the waits. */
    async settle() {
      const waits = [];
      for (let wait = await phone.work(); wait < Infinity; wait = await phone.work()) {
        if (waits.push(wait) > 50) throw new Error('The outbox never comes to rest');
        phone.time += wait;
      }
      return waits;
    },
  };
  return phone;
}
