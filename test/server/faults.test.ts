import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';

import { refusal, statusesOf, times } from './support/client';
import { startDatabaseProxy } from './support/loopback';
import { setUpSite } from './support/site';

const site = setUpSite();
const device = randomUUID();
const ids = [randomUUID(), randomUUID(), randomUUID()].sort();
const sendAll = (server) => times(ids.length, (index) => server.post({ id: ids[index] }, device).catch(() => ({ status: 'cut' })));

async function expectEachWholeAndOnce(server) {
  const { posts } = (await server.feed()).body;
  expect(posts.map((post) => post.id).sort()).toEqual(ids);
  for (const path of posts.flatMap((post) => [post.photoPath, post.thumbnailPath])) expect((await server.get(path)).status).toBe(200);
  expect(await site.rowsOf('quotas')).toMatchObject([{ used: ids.length }]);
}

test('a server killed during uploads loses and doubles nothing', async () => {
  const doomed = await site.spawn();
  await doomed.post({ id: ids[0] }, device);
  const hold = await site.holdWrites();
  const uploads = sendAll(doomed);
  await hold.untilHolding(2);
  await doomed.stop('SIGKILL');
  await hold.release();
  expect(statusesOf(await uploads).slice(1)).toEqual(['cut', 'cut']);

  const server = await site.start();
  expect(await server.captions()).toHaveLength(1);
  expect(statusesOf(await sendAll(server))).toEqual([200, 201, 201]);
  await expectEachWholeAndOnce(server);
});

test('the server outlives a database that goes away in the middle of transactions', async () => {
  const proxy = await startDatabaseProxy(site.databaseUrl);
  site.afterTest(proxy.close);
  const server = await site.spawn({ DATABASE_URL: proxy.url });
  const hold = await site.holdWrites();
  const uploads = sendAll(server);
  await hold.untilHolding(3);
  expect((await server.get('/health')).status).toBe(200);

  proxy.takeDown();
  expect(statusesOf(await uploads)).toEqual([500, 500, 500]);
  expect(await server.get('/health')).toMatchObject(refusal(503, 'database_unavailable'));

  await hold.release();
  proxy.bringUp();
  expect((await server.get('/health')).status).toBe(200);
  expect(statusesOf(await sendAll(server))).toEqual([201, 201, 201]);
  await expectEachWholeAndOnce(server);
});

test('while the photo folder cannot be written, uploads fail in a way that the app retries', async () => {
  const server = await site.start();
  // A file in the folder's place also stops root, whom permissions don't.
  await rm(site.photoDir, { recursive: true });
  await writeFile(site.photoDir, '');
  expect(statusesOf(await sendAll(server))).toEqual([500, 500, 500]);
  expect(await server.captions()).toEqual([]);
  expect(server.log.join()).toContain('ENOTDIR');
  expect(server.transcript.join()).not.toContain(site.photoDir);

  await rm(site.photoDir);
  await sendAll(server);
  await expectEachWholeAndOnce(server);
});

test('a body that is cut halfway stores nothing', async () => {
  const server = await site.start();
  await (await server.postHalf({ id: ids[0] }, device)).cut();

  expect(statusesOf(await sendAll(server))).toEqual([201, 201, 201]);
  await expectEachWholeAndOnce(server);
});

test('instances that start together on a blank database all come up, and share it', async () => {
  const DATABASE_URL = await site.blankDatabase();
  const servers = await times(3, () => site.start({ DATABASE_URL }));
  await servers[0].post({ caption: 'Shared' });
  expect(await servers[2].captions()).toEqual(['Shared']);
});
