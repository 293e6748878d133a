import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase } from '@dev/server/database';
import { startDevServer } from '@dev/server/startDevServer';
import { cellOf } from '@stillgrass/contract/point';
import { clientOf, times } from '@test/server/support/client';
import { startUpstream } from '@test/server/support/loopback';
import { newDatabaseName } from '@test/server/support/site';

const databaseName = newDatabaseName();
const cleanups = [];

async function start(options?) {
  const server = await startDevServer({ databaseName, ...options });
  cleanups.push(server.close);
  return { ...server, ...clientOf(server.url) };
}

afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));
afterAll(() => dropDatabase(databaseName));

test('a change of sample or of upstream never serves the former weather, and the shell chooses neither', async () => {
  const upstream = await startUpstream(() => new Date());
  const shell = jest.replaceProperty(process, 'env', { ...process.env, WEATHER_URL: upstream.url, SAMPLE_WEATHER: 'cold' });
  cleanups.push(upstream.close, shell.restore);
  const warmestWith = async (env) => Math.max(...(await (await start({ env })).weather()).body.daily.map((day) => day.tMaxC));

  expect(await warmestWith(undefined)).toBeCloseTo(32, 0);
  expect(await warmestWith({ SAMPLE_WEATHER: 'cold' })).toBeLessThan(10);
  expect(await warmestWith({ SAMPLE_WEATHER: 'heatwave' })).toBeGreaterThan(38);
  expect(upstream.calls).toHaveLength(0);
  await warmestWith({ WEATHER_URL: upstream.url });
  await warmestWith({ WEATHER_URL: `${upstream.url}/other` });
  expect(upstream.calls).toHaveLength(2);
});

test('an unknown sample is refused with the choices', async () => {
  await expect(start({ env: { SAMPLE_WEATHER: 'hot' } })).rejects.toThrow('SAMPLE_WEATHER must be one of warm, cold, heatwave, storm.');
});

test('the config points at tiles that the dev server draws', async () => {
  const server = await start();
  const { tileUrl } = (await server.get('/v1/config')).body;
  const tile = await server.get(tileUrl.replace(server.url, '').replace('{z}/{x}/{y}', '15/18853/12591'));
  expect(tile).toMatchObject({ status: 200, headers: { 'content-type': 'image/svg+xml' } });
});

test("only the preview's origin may call from a browser", async () => {
  const server = await start({ previewOrigin: 'http://localhost:8081' });
  const ask = { 'access-control-request-method': 'DELETE', 'access-control-request-headers': 'x-device-id' };
  const allowedFor = async (origin) => (await server.call('OPTIONS', '/v1/posts', { headers: { origin, ...ask } })).headers;

  expect(await allowedFor('http://localhost:8081')).toMatchObject({
    'access-control-allow-origin': 'http://localhost:8081',
    'access-control-allow-methods': expect.stringContaining('DELETE'),
    'access-control-allow-headers': 'x-device-id',
  });
  expect(await allowedFor('http://localhost:9999')).not.toHaveProperty('access-control-allow-origin');
});

test('an exported preview is served with its page for every screen, but not for a missing file or API route', async () => {
  const staticDir = await mkdtemp(join(tmpdir(), 'stillgrass-'));
  cleanups.push(() => rm(staticDir, { recursive: true }));
  await writeFile(join(staticDir, 'index.html'), 'page');
  await writeFile(join(staticDir, 'app.js'), 'script');
  const server = await start({ staticDir });

  const replies = await Promise.all(['/', '/bites/new', '/app.js', '/gone.js', '/v1/gone'].map((path) => server.get(path)));
  expect(replies.map(({ status, body }) => (status === 200 ? String(body) : status))).toEqual(['page', 'page', 'script', 404, 404]);
});

test('sample posts appear once in whatever feed is read, and only when asked for', async () => {
  const feed = { district: 'recife-br', cell: '-81:-349', mode: 'tick' };
  expect(await (await start()).captions(feed)).toEqual([]);

  const server = await start({ samplePosts: true });
  const [{ posts }, again] = await times(2, async () => (await server.feed(feed)).body);
  expect(again.posts).toEqual(posts);
  expect(posts.map((post) => post.lat && cellOf(post))).toEqual([feed.cell, null, feed.cell]);
  expect((await server.get(posts[0].thumbnailPath)).status).toBe(200);
  expect(await server.captions({ ...feed, cell: '-80:-349' })).toHaveLength(3);

  const restarted = await start({ samplePosts: true });
  expect((await restarted.feed(feed)).body.posts.map((post) => post.id)).toEqual(posts.map((post) => post.id));
});

test('a cell that is read under two district names at once gets its samples once', async () => {
  const server = await start({ samplePosts: true });
  await Promise.all(['grid:384:271', 'izmir-tr'].map((district) => server.feed({ district })));
  expect(await server.captions()).toHaveLength(3);
});
