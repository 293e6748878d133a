import fc from 'fast-check';

import { DAY_MS } from '@/shared/domain/calendar';
import { mayBeOnServer, requeuePost, unsentOf } from '@/shared/domain/outbox';
import { put } from '@/shared/queries/records';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { createMemoryCommunityApi } from '@test/support/fakes/communityApi';
import { createOutboxPhone } from '@test/support/outboxPhone';
import { aDevice, aPostIn, TOKAT } from '@test/support/posts';

let api, phone;

async function startAfresh() {
  api = createMemoryCommunityApi();
  phone = await createOutboxPhone(api);
}

function duringUpload(happen) {
  const { createPost } = api;
  jest.spyOn(api, 'createPost').mockImplementationOnce(async (...args) => {
    await happen();
    return createPost(...args);
  });
}

const retryAll = async () => phone.write(put(ownPostsTable, ...unsentOf(await phone.posts()).map(requeuePost)));
const idsOf = (posts) => posts.map(({ id }) => id).sort();

beforeEach(startAfresh);

it('keeps a post pending through a month offline, then sends it and frees its photo', async () => {
  const id = await phone.queue();
  phone.online = false;
  await phone.settle();
  phone.time += 30 * DAY_MS;
  await phone.settle();
  expect(await phone.posts()).toMatchObject([{ syncState: 'pending', failedTries: 0, mayHaveArrived: false }]);

  phone.online = true;
  await phone.settle();
  expect(await phone.posts()).toMatchObject([{ id, syncState: 'sent', published: api.stored()[0] }]);
  expect(await phone.photos.list()).toEqual([]);
});

it('gives up after a try and three retries with growing waits, and sends on a retry by hand', async () => {
  await phone.queue();
  api.setTrouble({ unreachable: true });
  const upload = jest.spyOn(api, 'createPost');

  expect(await phone.settle()).toEqual([3_000, 10_000, 30_000]);
  expect(upload).toHaveBeenCalledTimes(4);
  expect(phone.onGiveUp).toHaveBeenCalledTimes(1);
  expect(await phone.posts()).toMatchObject([{ syncState: 'failed', failure: 'unreachable' }]);

  api.setTrouble({ delayMs: 5 });
  await retryAll();
  await phone.settle();
  expect(await phone.posts()).toMatchObject([{ syncState: 'sent', failure: null }]);
});

it('fails at once on a refusal, and keeps the photo', async () => {
  const id = await phone.queue();
  api.setTrouble({ refusal: 'post_limit' });

  expect(await phone.settle()).toEqual([]);
  expect(await phone.posts()).toMatchObject([{ syncState: 'failed', failure: 'post_limit' }]);
  expect(await phone.photos.list()).toEqual([id]);
});

it('fails a post whose photo is gone without holding up the others', async () => {
  const [broken, whole] = [await phone.queue(), await phone.queue()];
  await phone.photos.remove(broken);
  await phone.settle();

  expect(idsOf(api.stored())).toEqual([whole]);
  expect(unsentOf(await phone.posts())).toMatchObject([{ id: broken, failure: 'photo_lost' }]);
});

it.each([
  ['the signal drops', () => (phone.online = false)],
  ['the wipe stops it', (halt) => halt.abort()],
])('uses up no retry when %s during an upload', async (_, interrupt) => {
  const halt = new AbortController();
  await phone.queue();
  api.setTrouble({ unreachable: true });
  duringUpload(() => interrupt(halt));

  expect(await phone.work({ signal: halt.signal })).toBe(Infinity);
  expect(await phone.posts()).toMatchObject([{ syncState: 'pending', failedTries: 0, mayHaveArrived: true }]);
});

it.each([-30, 30])('retries at once when the clock moves %d days during a wait', async (days) => {
  await phone.queue();
  api.setTrouble({ unreachable: true });
  await phone.work();
  api.setTrouble();
  phone.time += days * DAY_MS;

  expect(await phone.settle()).toEqual([]);
  expect(api.stored()).toHaveLength(1);
});

it('takes back a post that is discarded during its upload', async () => {
  const id = await phone.queue();
  duringUpload(() => phone.discard(id));
  await phone.settle();

  expect([api.stored(), await phone.posts(), await phone.errands()]).toEqual([[], [], []]);
});

it('keeps a report until the server takes it, and drops one about a post that is gone', async () => {
  const { id } = await api.createPost(aPostIn(TOKAT), aDevice());
  await phone.report(id);
  await phone.report(aPostIn(TOKAT).id);
  for (const trouble of [{ unreachable: true }, { refusal: 'report_limit' }]) {
    api.setTrouble(trouble);
    await phone.work();
    expect(await phone.errands()).toHaveLength(2);
  }

  api.setTrouble();
  await phone.settle();
  expect(api.stored()).toMatchObject([{ reportCount: 1 }]);
  expect(await phone.errands()).toEqual([]);
});

it('ends with exactly one whole post, between whichever two steps the app is killed', async () => {
  let killAtStep = 0;
  for (let outcome = 'killed'; outcome === 'killed'; killAtStep++) {
    await startAfresh();
    const id = await phone.queue();
    outcome = await phone.work({ killAtStep });
    const wipeWouldMissIt = api.stored().length > 0 && !mayBeOnServer(await phone.posts(), []);
    expect(wipeWouldMissIt).toBe(false);

    await phone.settle();
    expect(api.stored()).toMatchObject([{ id, caption: 'Larvae in a bucket' }]);
    expect(await phone.posts()).toMatchObject([{ id, syncState: 'sent' }]);
  }
  expect(killAtStep).toBeGreaterThan(10);
});

it('leaves on the server exactly the posts that were not discarded, after any run of actions and faults', async () => {
  const troubles = [{}, { unreachable: true }, { losesReply: true }, { refusal: 'address_limit' }];
  const moves = {
    write: async (_, kept) => kept.push(await phone.queue()),
    discard: (n, kept) => Promise.all(kept.splice(n % 3, 1).map(phone.discard)),
    retry: retryAll,
    toggleSignal: () => (phone.online = !phone.online),
    trouble: (n) => api.setTrouble(troubles[n % troubles.length]),
    moveClock: (n) => (phone.time += (n - 10) * 3 * DAY_MS),
    work: () => phone.work(),
    kill: (n) => phone.work({ killAtStep: n }),
  };
  const walks = fc.array(fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(20)), { minLength: 20, maxLength: 50 });

  await fc.assert(
    fc.asyncProperty(walks, async (walk) => {
      await startAfresh();
      const kept = [];
      for (const [move, n] of walk) await moves[move](n, kept);

      api.setTrouble();
      phone.online = true;
      await retryAll();
      await phone.settle();
      expect(idsOf(api.stored())).toEqual(kept.sort());
      expect(idsOf((await phone.posts()).map(({ published }) => published))).toEqual(kept);
    }),
    { seed: 9, numRuns: 60 },
  );
});
