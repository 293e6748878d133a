import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { SECOND_MS } from '../time';

const GRACE_MS = 20 * SECOND_MS;

/** Lets open requests finish when the server closes, without waiting on kept-alive connections or on a stalled upload. */
export function drainOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
    void sleep(GRACE_MS, null, { ref: false }).then(() => server.server.closeAllConnections());
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
