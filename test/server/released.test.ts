import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Client } from 'pg';

import { refusal } from './support/client';
import { setUpSite } from './support/site';

const FIXTURE = join(__dirname, '../fixtures/released/server-1.0.0');
const device = (number) => `00000000-0000-4000-8000-00000000000${number}`;
const post = (number) => `10000000-0000-4000-8000-00000000000${number}`;

const site = setUpSite();

test('the database and photos that version 1.0.0 stored open whole', async () => {
  const DATABASE_URL = await site.blankDatabase();
  const client = new Client(DATABASE_URL);
  await client.connect();
  await client.query(await readFile(join(FIXTURE, 'database.sql'), 'utf8')).finally(() => client.end());
  await cp(join(FIXTURE, 'photos'), site.photoDir, { recursive: true });
  site.advance(Date.parse('2027-01-07T13:00:00Z') - site.now());
  const server = await site.start({ DATABASE_URL });

  const { posts } = (await server.feed()).body;
  expect(posts).toMatchObject([
    { id: post(2), caption: 'Restored', lat: null, reportCount: 3 },
    { id: post(1), caption: 'Gölün yanında 🦟', lat: 38.419, lon: 27.129, reportCount: 2, createdAt: '2027-01-07T12:00:00.000Z' },
  ]);
  for (const path of posts.flatMap((kept) => [kept.photoPath, kept.thumbnailPath])) expect((await server.get(path)).status).toBe(200);
  expect(await server.post({ id: post(3) }, device(6))).toMatchObject({ status: 200, body: { mode: 'tick', hidden: true } });
  expect(await server.post({}, device(6))).toMatchObject(refusal(403, 'banned'));

  // An earlier reporter still counts once, a restored post stays, and an author is still known.
  await server.report(post(1), device(3));
  await server.report(post(2));
  expect(await server.captions()).toHaveLength(2);
  expect((await server.call('DELETE', `/v1/posts/${post(1)}`, { device: device(1) })).status).toBe(204);
});
