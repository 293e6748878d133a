import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { setUpSite } from './support/site';

const site = setUpSite();

test('no reply, row or log line holds a device id, and no log line a position, even when things fail', async () => {
  const server = await site.start();
  const device = randomUUID();
  const point = { lat: 38.419, lon: 27.129 };

  await server.post(point, device);
  await server.report((await server.post()).body.id, device);
  await server.feed();
  await server.weather(point.lat, point.lon);
  await server.get(`/unknown?lat=${point.lat}`);
  await server.get(`/v1/posts/%E0/photo.jpg?lat=${point.lat}`);
  await server.post(point, `${device}x`);
  await server.call('POST', '/v1/posts', { device, body: `{"lat":${point.lat},` });
  // PostgreSQL's error for a broken constraint quotes the whole row.
  await sql`alter table posts add check (caption <> 'Breaks')`.execute(site.db);
  expect((await server.post({ ...point, caption: 'Breaks' }, device)).status).toBe(500);

  const log = server.log.join();
  const rows = JSON.stringify(await Promise.all(['posts', 'reports', 'quotas'].map(site.rowsOf)));
  expect(log).toContain('/v1/posts/:id/reports');
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(/38\.4|27\.1\d|384:271|izmir|lat=/);
  expect(log + rows + server.transcript.join()).not.toContain(device);
});
