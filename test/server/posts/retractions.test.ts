import { randomUUID } from 'node:crypto';

import { times } from '../support/client';
import { setUpSite } from '../support/site';

const site = setUpSite();
const device = randomUUID();
const id = randomUUID();

test.each([
  ['one post', `/v1/posts/${id}`, [404, 201, 201]],
  ['all posts', '/v1/posts', [404, 404, 201]],
])("a delete of %s wins over that device's earlier uploads to another instance, and over no later one", async (_, path, statuses) => {
  // With one connection, queries run in order: once the health check is answered, the uploads have begun.
  const [receiver, deleter] = await times(2, () => site.start({ DATABASE_CONNECTIONS: '1' }));
  const uploads = await Promise.all([
    receiver.postHalf({ id }, device),
    receiver.postHalf({}, device),
    receiver.postHalf({}, randomUUID()),
  ]);
  await receiver.get('/health');

  await deleter.call('DELETE', path, { device });
  expect(await Promise.all(uploads.map((upload) => upload.finish()))).toEqual(statuses);
  const stored = statuses.filter((status) => status === 201).length;
  expect(await site.rowsOf('posts')).toHaveLength(stored);
  expect(await site.photoFiles()).toHaveLength(2 * stored);

  expect((await receiver.post({ id }, device)).status).toBe(201);
});

test('a delete waits for an upload that is about to commit, and takes it too', async () => {
  const [receiver, deleter] = await times(2, () => site.start());
  const hold = await site.holdWrites();
  const upload = receiver.post({}, device);
  await hold.untilHolding(1);
  const deletion = deleter.call('DELETE', '/v1/posts', { device });
  await hold.untilHolding(2);
  await hold.release();

  expect([(await upload).status, (await deletion).status]).toEqual([201, 204]);
  expect(await site.rowsOf('posts')).toEqual([]);
  expect(await site.photoFiles()).toEqual([]);
});
