import { once } from 'node:events';
import { createServer } from 'node:http';

import { z } from 'zod';

import { callServer } from '@/device/http/callServer';
import { RefusedError, UnreachableError } from '@/shared/services/errors';

async function callServerThat(answer, call = {}) {
  const server = createServer((_request, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    return await callServer(`http://127.0.0.1:${server.address().port}`, { path: '/', reply: z.object({ ok: z.boolean() }), ...call });
  } finally {
    server.close().closeAllConnections();
  }
}

const replies = (status, body) => (response) => response.writeHead(status).end(body);

test('a reply of the right shape is returned', async () => {
  expect(await callServerThat(replies(200, '{"ok":true}'))).toEqual({ ok: true });
});

test.each([
  ['a Wi-Fi login page', replies(200, '<html>Sign in</html>')],
  ["a proxy's own refusal", replies(403, '{"error":"Forbidden"}')],
  ['JSON of another shape', replies(200, '{"captive":true}')],
  ['a server fault', replies(502, '{"code":"upstream","message":""}')],
  ['a body cut halfway', (response) => response.writeHead(200, { 'content-length': 99 }).write('{"ok"', () => response.destroy())],
])('%s counts as unreachable', async (_what, answer) => {
  await expect(callServerThat(answer)).rejects.toBeInstanceOf(UnreachableError);
});

test('a server that never answers is given up on', async () => {
  await expect(callServerThat(() => {}, { timeLimitMs: 50 })).rejects.toBeInstanceOf(UnreachableError);
});

test.each([
  ['post_limit', 'post_limit'],
  ['a_code_from_the_future', 'invalid_input'],
])('the refusal %s is reported as %s', async (sent, code) => {
  const error = await callServerThat(replies(429, JSON.stringify({ code: sent, message: '' }))).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(RefusedError);
  expect(error.code).toBe(code);
});
