import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { RefusalCode } from '@stillgrass/contract/refusal';

const STATUS: Record<RefusalCode, number> = {
  invalid_input: 400,
  banned: 403,
  not_found: 404,
  id_taken: 409,
  too_large: 413,
  profane_caption: 422,
  invalid_photo: 422,
  post_limit: 429,
  report_limit: 429,
  address_limit: 429,
};

/** Thrown anywhere under a route, it becomes the reply. The app translates the code; the message is for developers. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal('invalid_input', result.error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`).join('; '));
}

function asRefusal(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'A request may be at most 2 MB');
  return error.statusCode && error.statusCode < 500 ? new Refusal('invalid_input', error.message) : null;
}

export function replyToError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({ err: error, req: request }, 'A request failed');
    reply.code(500).send({ code: 'server_error', message: 'The server could not finish this. Try again later' });
    return;
  }
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  reply.code(STATUS[refusal.code]).send({ code: refusal.code, message: refusal.message });
}
