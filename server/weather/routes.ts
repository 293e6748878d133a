import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '@stillgrass/contract/point';
import { weatherPointOf } from '@stillgrass/contract/weather';

import { sendGzippedJson } from '../http/gzip';
import { parseInput } from '../http/refusal';
import type { ServerParts } from '../parts';
import { createRelay } from './relay';

// Plain coercion would read an empty `lat=` as the equator.
const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, 'Expected a decimal number')
  .transform(Number);
const querySchema = z.object({ lat: decimal.pipe(latitudeSchema), lon: decimal.pipe(longitudeSchema) });

export async function weatherRoutes(server: FastifyInstance, parts: ServerParts): Promise<void> {
  const relay = createRelay(parts, server.log);

  server.get('/v1/weather', async (request, reply) => {
    const snapshot = await relay(weatherPointOf(parseInput(querySchema, request.query)));
    if (!snapshot) return reply.code(502).send({ code: 'weather_unavailable', message: 'The forecast service gave no usable answer' });
    // A phone's HTTP cache would keep the address, and so the position.
    reply.header('cache-control', 'no-store');
    return sendGzippedJson(request, reply, snapshot);
  });
}
