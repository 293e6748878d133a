import type { FastifyError, FastifyRequest } from 'fastify';

/**
 * All that a log line may say of a request or an error. Addresses and headers hold positions and device ids,
 * and PostgreSQL's errors quote whole rows in their other fields.
 */
export const privateSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  err: ({ name, code, message, stack = '' }: FastifyError) => ({ type: name, code, message, stack }),
};
