import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { ServerConfig } from '@stillgrass/contract/config';

import type { ServerParts } from './parts';

export async function serviceRoutes(server: FastifyInstance, { db, settings }: ServerParts): Promise<void> {
  server.get('/health', async (request, reply) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ err: error }, 'The database does not answer');
      return reply.code(503).send({ code: 'database_unavailable', message: 'The database does not answer' });
    }
  });

  server.get('/v1/config', async (request): Promise<ServerConfig> => {
    // A bare path names tiles that are served at this same address, such as by the proxy in front.
    const tileOrigin = settings.TILE_URL.startsWith('/') ? `${request.protocol}://${request.host}` : '';
    return { tileUrl: tileOrigin + settings.TILE_URL, weatherCredit: settings.WEATHER_CREDIT, contact: settings.CONTACT ?? null };
  });
}
