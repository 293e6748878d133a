import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sweep } from '@stillgrass/server/sweep';
import { DAY_MS, HOUR_MS } from '@stillgrass/server/time';

import { setUpSite, until } from './support/site';

const site = setUpSite();
const sweepNow = (server) => sweep(server.parts, new AbortController().signal);

test('after 30 days a post is out of reach at once, and the sweep leaves nothing of it', async () => {
  const server = await site.start();
  const { body: old } = await server.post();
  await server.report(old.id);
  await server.weather();
  await server.call('DELETE', '/v1/posts', { device: randomUUID() });
  site.advance(DAY_MS);
  const { body: younger } = await server.post();

  site.advance(29 * DAY_MS);
  expect((await server.get(old.photoPath)).status).toBe(404);
  expect((await server.report(old.id)).status).toBe(404);

  await sweepNow(server);
  expect(await site.rowsOf('posts')).toMatchObject([{ id: younger.id }]);
  for (const table of ['reports', 'quotas', 'retractions', 'weather_cells']) expect(await site.rowsOf(table)).toEqual([]);
  expect(await site.photoFiles()).toHaveLength(2);
  expect((await server.get(younger.photoPath)).status).toBe(200);
});

test('a photo with no row goes once no upload can still claim it, and files that are not ours stay', async () => {
  const server = await site.start();
  await server.parts.photos.save({ photo: Buffer.from('a'), thumbnail: Buffer.from('b') });
  await writeFile(join(site.photoDir, 'holiday.jpg'), '');

  await sweepNow(server);
  expect(await site.photoFiles()).toHaveLength(3);
  site.advance(2 * HOUR_MS);
  await sweepNow(server);
  expect(await site.photoFiles()).toEqual(['holiday.jpg']);
});

test('a server sweeps by itself when it starts', async () => {
  await (await site.start()).post();
  site.advance(31 * DAY_MS);
  await site.start();
  await until(async () => (await site.photoFiles()).length === 0);
  expect(await site.rowsOf('posts')).toEqual([]);
});
