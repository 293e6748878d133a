import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer } from 'node:net';

import { Client } from 'pg';

import { sampleForecast } from '@dev/server/sampleWeather';

export async function listenOnLoopback(server = createServer()) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cutConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: server.address().port,
    cutConnections,
    close() {
      cutConnections();
      return once(server.close(), 'close');
    },
  };
}

/** A forecast upstream that notes each call. Assign `answer` to change what it does. */
export async function startUpstream(now) {
  const upstream = {
    calls: [],
    answerWell: (response, query) =>
      response.end(JSON.stringify(sampleForecast('warm', { lat: +query.latitude, lon: +query.longitude }, now()))),
    answer: (response, query) => upstream.answerWell(response, query),
  };
  const { port, close } = await listenOnLoopback(
    createHttpServer((request, response) => {
      const query = Object.fromEntries(new URLSearchParams(request.url.split('?')[1]));
      upstream.calls.push(query);
      upstream.answer(response, query);
    }),
  );
  return Object.assign(upstream, { url: `http://127.0.0.1:${port}/forecast`, close });
}

/** Stands between a server and PostgreSQL, so that a test can take the database away from that server alone. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  let isUp = true;
  const proxy = await listenOnLoopback(
    createServer((socket) => {
      if (!isUp) return socket.destroy();
      const database = connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
      for (const [from, to] of [
        [socket, database],
        [database, socket],
      ]) {
        from
          .on('error', () => to.destroy())
          .on('close', () => to.destroy())
          .pipe(to);
      }
    }),
  );

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return {
    url: url.href,
    close: proxy.close,
    bringUp: () => (isUp = true),
    takeDown() {
      isUp = false;
      proxy.cutConnections();
    },
  };
}
