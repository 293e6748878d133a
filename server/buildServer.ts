import { fastify, LogController, type FastifyInstance } from 'fastify';

import { drainOnClose } from './http/drain';
import { privateSerializers } from './http/logging';
import { Refusal, replyToError } from './http/refusal';
import type { ServerParts } from './parts';
import { postReadRoutes } from './posts/readRoutes';
import { postWriteRoutes } from './posts/writeRoutes';
import { serviceRoutes } from './serviceRoutes';
import { hourlySweep } from './sweep';
import { MINUTE_MS } from './time';
import { weatherRoutes } from './weather/routes';

/** The server owns the database from here on: closing it lets open requests finish, then ends the connections. */
export function buildServer(parts: ServerParts): FastifyInstance {
  const server = fastify({
    logger: { level: parts.settings.LOG_LEVEL, stream: parts.logStream, serializers: privateSerializers },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: parts.settings.TRUST_PROXY,
    bodyLimit: 2 * 1024 * 1024,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: replyToError,
  });

  server.setErrorHandler(replyToError);
  server.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });
  server.addHook('onResponse', (request, reply, done) => {
    request.log.debug({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Answered');
    done();
  });
  drainOnClose(server);
  server.addHook('onClose', () => parts.db.destroy());

  server.register(serviceRoutes, parts);
  server.register(weatherRoutes, parts);
  server.register(postReadRoutes, parts);
  server.register(postWriteRoutes, parts);
  server.register(hourlySweep, parts);
  return server;
}
