import { readEnvironment, settingsSchema } from '@stillgrass/server/settings';

import { refusal } from './support/client';
import { listenOnLoopback } from './support/loopback';
import { spawnProgram } from './support/serverProcess';
import { setUpSite, until } from './support/site';

const site = setUpSite();

test('without its two required settings, the server names both and stops', async () => {
  const { exitCode, stderr } = await spawnProgram('server/main.ts', {}).ended;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL must be .*\nWEATHER_URL must be .*\n$/);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['ADDRESS_LIMIT', '0'],
  ['TRUST_PROXY', 'true'],
  ['TILE_URL', '/tiles'],
  ['WEATHER_URL', 'localhost:8080'],
  ['DATABASE_URL', 'stillgrass'],
])('%s=%s is refused with what it must be', (name, value) => {
  expect(() => readEnvironment(settingsSchema, site.env({ [name]: value }))).toThrow(`${name} must `);
});

test('a taken port or an unusable photo folder says what to set', async () => {
  const taken = await listenOnLoopback();
  site.afterTest(taken.close);
  await expect(site.spawn({ PORT: String(taken.port) })).rejects.toThrow(/is taken.\n.*set PORT/);
  await expect(site.spawn({ PHOTO_DIR: __filename })).rejects.toThrow(/Can't write to .*\nSet PHOTO_DIR/);
});

test('on SIGTERM the server finishes the upload in hand, then exits', async () => {
  const server = await site.spawn();
  const hold = await site.holdWrites();
  const upload = server.post();
  await hold.untilHolding(1);

  const ended = server.stop();
  await until(() =>
    server.get('/health').then(
      () => false,
      () => true,
    ),
  );
  await hold.release();
  expect(await upload).toMatchObject({ status: 201, headers: { connection: 'close' } });
  expect(await ended).toMatchObject({ exitCode: 0, stderr: '' });
});

test("the config gives OpenStreetMap's tiles and no contact, unless the operator says otherwise", async () => {
  const configWith = async (env) => (await (await site.start(env)).get('/v1/config')).body;
  expect(await configWith({})).toMatchObject({ tileUrl: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png', contact: null });
  expect(await configWith({ TILE_URL: '/tiles/{z}/{x}/{y}', CONTACT: 'team@example.org', WEATHER_CREDIT: 'Our station' })).toEqual({
    tileUrl: expect.stringMatching(/^http:\/\/127.0.0.1:\d+\/tiles\/\{z\}/),
    contact: 'team@example.org',
    weatherCredit: 'Our station',
  });
});

test('the production server allows no web origin, and refuses an unknown address in its own format', async () => {
  const server = await site.start();
  expect((await server.get('/v1/config', { origin: 'http://localhost:8081' })).headers).not.toHaveProperty('access-control-allow-origin');
  expect(await server.get('/v2/posts')).toMatchObject(refusal(404, 'not_found'));
});
