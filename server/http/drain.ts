import type { FastifyInstance } from 'fastify';

import { SECOND_MS } from '../time';

const GRACE_MS = 20 * SECOND_MS;

/** Lets open requests finish when the server closes, without waiting on kept-alive connections or on a stalled upload. */
export function drainOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
