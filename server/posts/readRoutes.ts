import type { FastifyInstance } from 'fastify';

import { sendGzippedJson } from '../http/gzip';
import { parseInput, Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { createFeedReader, tallyFeed } from './feed';
import { feedQuerySchema, postParamsSchema, tallyQuerySchema } from './inputs';
import { expiryLine } from './rows';
import { PHOTO_SIZES } from '../photos/photoFolder';

export async function postReadRoutes(server: FastifyInstance, { db, photos, now }: ServerParts): Promise<void> {
  const readFeed = createFeedReader({ db, now });

  server.get('/v1/posts', async (request, reply) => {
    const page = await readFeed(parseInput(feedQuerySchema, request.query));
    reply.header('cache-control', 'no-store');
    return sendGzippedJson(request, reply, page);
  });

  server.get('/v1/posts/tally', (request, reply) => {
    reply.header('cache-control', 'no-store');
    return tallyFeed({ db, now }, parseInput(tallyQuerySchema, request.query));
  });

  for (const size of PHOTO_SIZES) {
    server.get(`/v1/posts/:id/${size}.jpg`, async (request, reply) => {
      const post = await db
        .selectFrom('posts')
        .select('photo_id')
        .where('id', '=', parseInput(postParamsSchema, request.params).id)
        .where('hidden', '=', false)
        .where('created_at', '>', expiryLine(now()))
        .executeTakeFirst();
      const jpeg = post && (await photos.read(post.photo_id, size));
      if (!jpeg) throw new Refusal('not_found', 'There is no such photo');
      // `private`, since a shared cache would go on serving a photo after it is hidden.
      return reply
        .type('image/jpeg')
        .headers({ 'cache-control': 'private, max-age=86400', 'x-content-type-options': 'nosniff' })
        .send(jpeg);
    });
  }
}
