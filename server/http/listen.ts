import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings';

export function explainListenFailure(cause: NodeJS.ErrnoException, port: number, portVariable: string): Error {
  const message =
    cause.code === 'EADDRINUSE'
      ? `Port ${port} is taken.\nStop what is using it, or set ${portVariable} to a free port.`
      : `Can't start listening: ${cause.message}\nCheck HOST and ${portVariable}.`;
  return new Error(message, { cause });
}

/** Gives the server's address. A server that can't listen is closed, so that nothing keeps the process alive. */
export function listen(server: FastifyInstance, { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>): Promise<string> {
  return server.listen({ host: HOST, port: PORT }).catch(async (cause) => {
    await server.close();
    throw explainListenFailure(cause, PORT, 'PORT');
  });
}
