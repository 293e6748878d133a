import { once } from 'node:events';
import { createServer } from 'node:net';

import { localAddressAmong } from '@dev/launch/localAddress';
import { listenOnLoopback } from '@test/server/support/loopback';
import { spawnProgram } from '@test/server/support/serverProcess';

/** Below the range from which other tests get their ports, so that none takes it before the launcher does. */
let nextPort = 20_000 + (process.pid % 10_000);

function freePort() {
  const port = nextPort++;
  const probe = createServer().listen(port, '127.0.0.1');
  return once(probe, 'listening').then(() => once(probe.close(), 'close').then(() => String(port)), freePort);
}

const launchWith = (env) => spawnProgram('dev/launch/preview.ts', { PORT: '0', ...env }).ended;

test('with PostgreSQL down, the launcher says so and what to set, in two lines', async () => {
  const ended = await launchWith({
    PREVIEW_PORT: await freePort(),
    DATABASE_URL: `postgresql://me:secret@127.0.0.1:${await freePort()}/postgres`,
  });
  expect(ended).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Can't use PostgreSQL: .*ECONNREFUSED.*\n.*set DATABASE_URL.*\n$/),
  });
  expect(ended.stderr).not.toContain('secret');
});

test.each(['PORT', 'PREVIEW_PORT'])('with %s taken, the launcher says so and what to set, in two lines', async (variable) => {
  const taken = await listenOnLoopback();
  const ended = await launchWith({ PREVIEW_PORT: await freePort(), [variable]: String(taken.port) }).finally(taken.close);
  expect(ended).toMatchObject({
    exitCode: 1,
    stderr: `Port ${taken.port} is taken.\nStop what is using it, or set ${variable} to a free port.\n`,
  });
});

test("the phone is pointed at the Wi-Fi address before a container bridge's, and never at a public one", () => {
  const among = (...addresses) => localAddressAmong({ all: addresses.map((address) => ({ address })) });
  expect(among('127.0.0.1', '172.17.0.1', 'fe80::1', '192.168.1.20')).toBe('192.168.1.20');
  expect(() => among('127.0.0.1', '203.0.113.5')).toThrow('set HOST');
});
