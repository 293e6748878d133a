import { fastifyRateLimit } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { DEVICE_ID_HEADER } from '@stillgrass/contract/posts';

import { parseInput, Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { HOUR_MS } from '../time';
import { authorIdOf } from './author';
import { createPost } from './createPost';
import { postParamsSchema, uploadSchema, writeHeadersSchema } from './inputs';
import { reportPost } from './reportPost';
import { beginUpload, retract, type Uploader } from './retractions';

const callerOf = (request: FastifyRequest) => authorIdOf(parseInput(writeHeadersSchema, request.headers)[DEVICE_ID_HEADER]);
const postIdOf = (request: FastifyRequest) => parseInput(postParamsSchema, request.params).id;

export async function postWriteRoutes(server: FastifyInstance, parts: ServerParts): Promise<void> {
  // Counted in this instance's memory, so that no address is ever stored. One hook gives all writes one counter.
  await server.register(fastifyRateLimit, {
    global: false,
    max: parts.settings.ADDRESS_LIMIT,
    timeWindow: HOUR_MS,
    errorResponseBuilder: () => new Refusal('address_limit', 'Too many writes from this address'),
  });
  server.addHook('onRequest', server.rateLimit());

  // An upload begins with its headers, since a delete can overtake the body.
  server.decorateRequest('uploader', null);
  const onRequest = async (request: FastifyRequest) => request.setDecorator('uploader', await beginUpload(parts.db, callerOf(request)));
  server.post('/v1/posts', { onRequest }, async (request, reply) => {
    const { post, isNew } = await createPost(parts, request.getDecorator<Uploader>('uploader'), parseInput(uploadSchema, request.body));
    return reply.code(isNew ? 201 : 200).send(post);
  });

  server.post('/v1/posts/:id/reports', async (request, reply) => {
    await reportPost(parts.db, postIdOf(request), callerOf(request), parts.now());
    return reply.code(204).send();
  });

  server.delete('/v1/posts/:id', async (request, reply) => {
    const count = await retract(parts, callerOf(request), postIdOf(request));
    if (count === 0) throw new Refusal('not_found', 'This device has no such post');
    return reply.code(204).send();
  });

  server.delete('/v1/posts', async (request, reply) => {
    await retract(parts, callerOf(request));
    return reply.code(204).send();
  });
}
