import type { FastifyReply, FastifyRequest } from 'fastify';

/** Labels the reply as JSON, gzipped if the client takes that, and says which form to send. */
export function negotiateGzip(request: FastifyRequest, reply: FastifyReply): boolean {
  const accepted = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(request.headers['accept-encoding'] ?? '');
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (accepted) reply.header('content-encoding', 'gzip');
  return accepted;
}
