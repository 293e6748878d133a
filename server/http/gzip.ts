import { gunzipSync } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Sends JSON that is kept gzipped, and unpacks it for the rare client that can't. */
export function sendGzippedJson(request: FastifyRequest, reply: FastifyReply, gzipped: Buffer): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) return reply.send(gunzipSync(gzipped));
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
