import { weatherSnapshotSchema } from '@stillgrass/contract/weather';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillgrass/server/time';

import { refusal, statusesOf, times } from '../support/client';
import { setUpSite, until } from '../support/site';

const site = setUpSite();
const answerWith = (status, body) => (site.upstream.answer = (response) => response.writeHead(status).end(body));

test("the upstream gets a rounded position and the operator's key, and the phone a snapshot of at most 5 KB", async () => {
  const server = await site.start({ WEATHER_URL: `${site.upstream.url}?apikey=ours` });
  const { body, headers } = await server.weather(9.9312, 76.2673);

  const hourly = 'temperature_2m,relative_humidity_2m,wind_speed_10m,precipitation';
  expect(site.upstream.calls).toEqual([
    { apikey: 'ours', latitude: '9.95', longitude: '76.25', hourly, past_days: '14', forecast_days: '9', timezone: 'auto' },
  ]);
  expect(weatherSnapshotSchema.parse(body)).toMatchObject({ lat: 9.95, lon: 76.25, fetchedAt: site.now().toISOString() });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': 'no-store' });
  expect(Number(headers['content-length'])).toBeLessThanOrEqual(5000);
});

test.each(['identity', 'gzip;q=0, identity'])('a client that accepts "%s" gets plain JSON', async (encoding) => {
  const { body, headers } = await (await site.start()).get('/v1/weather?lat=1&lon=2', { 'accept-encoding': encoding });
  expect(headers['content-encoding']).toBeUndefined();
  expect(body.lat).toBe(1);
});

test.each(['lat=91&lon=0', 'lat=0&lon=-181', 'lat=&lon=', 'lat=1', 'lat=NaN&lon=1', 'lat=1&lat=2&lon=1'])(
  '"%s" is refused without a call',
  async (query) => {
    expect(await (await site.start()).get(`/v1/weather?${query}`)).toMatchObject(refusal(400, 'invalid_input'));
    expect(site.upstream.calls).toEqual([]);
  },
);

test('one call serves a cell for an hour, across instances and simultaneous requests', async () => {
  const servers = await times(2, () => site.start());
  const replies = await times(20, (index) => servers[index % 2].weather(9.94 + index / 1000, 76.26));
  expect(statusesOf(replies)).toEqual(Array(20).fill(200));

  site.advance(59 * MINUTE_MS);
  await servers[0].weather();
  expect(site.upstream.calls).toHaveLength(1);

  site.advance(MINUTE_MS);
  expect((await servers[1].weather()).body.fetchedAt).toBe(site.now().toISOString());
  expect(site.upstream.calls).toHaveLength(2);
});

test('two instances together keep at most four calls in flight', async () => {
  let inFlight = 0;
  let most = 0;
  site.upstream.answer = async (response, query) => {
    most = Math.max(most, ++inFlight);
    await until(() => most >= 4);
    setTimeout(() => {
      inFlight--;
      site.upstream.answerWell(response, query);
    }, 100);
  };
  const servers = await times(2, () => site.start({ WEATHER_TIME_LIMIT_MS: '30000' }));
  expect(statusesOf(await times(12, (index) => servers[index % 2].weather(index, 0)))).toEqual(Array(12).fill(200));
  expect(most).toBe(4);
});

test.each([
  ['hangs', () => (site.upstream.answer = () => {})],
  ['stalls halfway through its reply', () => (site.upstream.answer = (response) => response.write('{"latitude":9.95,'))],
  ['drops the connection', () => (site.upstream.answer = (response) => response.destroy())],
  ['says 429', () => answerWith(429, '{"error":true,"reason":"Daily limit"}')],
  ['says 400', () => answerWith(400, '{"error":true,"reason":"No data at 9.95"}')],
  ['sends HTML', () => answerWith(200, '<p>9.95</p>')],
])('when the upstream %s, the last snapshot is served with its true time, and a new place gets 502', async (_, breakUpstream) => {
  const { body: saved } = await (await site.start()).weather();
  const server = await site.start({ WEATHER_TIME_LIMIT_MS: '200' });
  breakUpstream();
  site.advance(2 * HOUR_MS);

  expect(await server.weather()).toMatchObject({ status: 200, body: saved });
  expect(await server.weather(50, 8)).toMatchObject(refusal(502, 'weather_unavailable'));
  expect(server.log.join()).toContain('The forecast upstream failed');
  expect(server.log.join()).not.toMatch(/9\.9\d|76\.2\d/);
});

test('a rate limit pauses calls for every place, for longer each time, until one succeeds', async () => {
  const server = await site.start();
  answerWith(429, '');
  const callsAfter = async (seconds, lat) => {
    site.advance(seconds * SECOND_MS);
    await server.weather(lat, 0);
    return site.upstream.calls.length;
  };

  expect([await callsAfter(0, 1), await callsAfter(14, 2), await callsAfter(1, 3), await callsAfter(29, 4)]).toEqual([1, 1, 2, 2]);
  site.upstream.answer = site.upstream.answerWell;
  expect([await callsAfter(1, 5), await callsAfter(0, 6)]).toEqual([3, 4]);
});

test('three failures in a row count as an outage', async () => {
  const server = await site.start();
  answerWith(503, '');
  for (const lat of [1, 2, 3, 4, 5]) await server.weather(lat, 0);
  expect(site.upstream.calls).toHaveLength(3);
});

test('a place that the upstream refuses is left alone for a while, and other places go on', async () => {
  const server = await site.start();
  answerWith(400, '');
  for (const lat of [1, 2, 3, 1, 1]) await server.weather(lat, 0);
  expect(site.upstream.calls).toHaveLength(3);

  site.upstream.answer = site.upstream.answerWell;
  expect((await server.weather(4, 0)).status).toBe(200);
  site.advance(15 * SECOND_MS);
  expect((await server.weather(1, 0)).status).toBe(200);
});

test('the claim of an instance that was killed during its call lapses', async () => {
  site.upstream.answer = () => {};
  const doomed = await site.spawn();
  const request = doomed.weather().catch(() => 'cut');
  await until(() => site.upstream.calls.length === 1);
  await doomed.stop('SIGKILL');
  expect(await request).toBe('cut');

  site.upstream.answer = site.upstream.answerWell;
  site.advance(2 * MINUTE_MS);
  expect((await (await site.start()).weather()).status).toBe(200);
});

test('weather that was cached while the clock ran a month ahead is fetched again', async () => {
  const server = await site.start();
  site.advance(30 * DAY_MS);
  await server.weather();
  site.advance(-30 * DAY_MS);
  expect((await server.weather()).body.fetchedAt).toBe(site.now().toISOString());
});
