import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@stillgrass/server/time';

import { refusal, statusesOf, times } from '../support/client';
import { setUpSite } from '../support/site';

const site = setUpSite();
const device = randomUUID();

test('a device gets ten posts a day however it sends them, and deleting gives none back', async () => {
  const servers = await times(2, () => site.start());
  const replies = await times(13, (index) => servers[index % 2].post({}, device));
  expect(statusesOf(replies)).toEqual([...Array(10).fill(201), 429, 429, 429]);
  expect(await site.photoFiles()).toHaveLength(20);

  const [server] = servers;
  expect((await server.post({ id: replies.find(({ status }) => status === 201).body.id }, device)).status).toBe(200);
  expect((await server.post()).status).toBe(201);

  await server.call('DELETE', '/v1/posts', { device });
  site.advance(23 * HOUR_MS);
  expect(await server.post({}, device)).toMatchObject({ ...refusal(429, 'post_limit'), headers: { 'retry-after': '3600' } });
  site.advance(HOUR_MS);
  expect((await server.post({}, device)).status).toBe(201);
});

test('a device gets thirty reports a day, and a repeat is not one of them', async () => {
  const server = await site.start();
  const [spared, ...others] = (await times(31, () => server.post())).map(({ body }) => body.id);
  expect(statusesOf(await times(40, (index) => server.report(others[index % 30], device)))).toEqual(Array(40).fill(204));

  expect(await server.report(spared, device)).toMatchObject(refusal(429, 'report_limit'));
  expect(await site.rowsOf('reports')).toHaveLength(30);
});

test('all writes from an address share one limit, and reads have none', async () => {
  const server = await site.start({ ADDRESS_LIMIT: '3' });
  await server.report((await server.post()).body.id);
  await server.call('DELETE', '/v1/posts', { device });

  const reply = await server.post();
  expect(reply).toMatchObject(refusal(429, 'address_limit'));
  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(3000);
  expect(await server.captions()).toHaveLength(1);
});

test.each([
  ['no proxy is named', '', 429],
  ['another proxy is named', '127.0.0.2', 429],
  ['the sender is a named proxy', '::1, 127.0.0.0/8', 204],
])('when %s ("%s"), a second forwarded address gets %d', async (_, TRUST_PROXY, status) => {
  const server = await site.start({ ADDRESS_LIMIT: '1', TRUST_PROXY });
  const writeFrom = (address) => server.call('DELETE', '/v1/posts', { device, headers: { 'x-forwarded-for': address } });
  await writeFrom('192.0.2.1');
  expect((await writeFrom('192.0.2.2')).status).toBe(status);
});
