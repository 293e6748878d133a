import { resolve } from 'node:path';

import { fastifyCors } from '@fastify/cors';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { buildServer } from '@stillgrass/server/buildServer';
import { openDatabase } from '@stillgrass/server/database/openDatabase';
import { listen } from '@stillgrass/server/http/listen';
import { parseInput } from '@stillgrass/server/http/refusal';
import type { ServerParts } from '@stillgrass/server/parts';
import { openPhotoFolder } from '@stillgrass/server/photos/photoFolder';
import { readEnvironment, settingsSchema, type Environment } from '@stillgrass/server/settings';
import type { Clock } from '@stillgrass/server/time';
import { createHttpUpstream } from '@stillgrass/server/weather/upstream';

import { ensureDatabase, photoDirOf } from './database';
import { addSamplePosts } from './samplePosts/addSamplePosts';
import { drawSampleTile } from './sampleTiles';
import { createSampleUpstream, SAMPLE_WEATHERS, type SampleWeather } from './sampleWeather';

type Options = {
  databaseName: string;
  /** A free one by default. */
  port?: number;
  /** The one origin whose pages may call the server from a browser. */
  previewOrigin?: string;
  /** An exported preview, to be served from the server's own origin. */
  staticDir?: string;
  samplePosts?: boolean;
  /** The server's settings. None is taken from the shell unless it is passed here. */
  env?: Environment;
  now?: Clock;
};

export type DevServer = {
  url: string;
  databaseUrl: string;
  usesSampleWeather: boolean;
  sampleWeather: SampleWeather;
  close(): Promise<void>;
};

const { shape } = settingsSchema;
const devSettingsSchema = settingsSchema.omit({ DATABASE_URL: true }).extend({
  WEATHER_URL: shape.WEATHER_URL.optional(),
  SAMPLE_WEATHER: z.enum(SAMPLE_WEATHERS, { error: `must be one of ${SAMPLE_WEATHERS.join(', ')}` }).default('warm'),
  TILE_URL: shape.TILE_URL.default('/sample-tiles/{z}/{x}/{y}.svg'),
  LOG_LEVEL: shape.LOG_LEVEL.default('warn'),
});

/** The real server on a database of its own, with stand-ins for the forecast upstream and the tiles unless `env` names real ones. */
export async function startDevServer(options: Options): Promise<DevServer> {
  const { databaseName, port = 0, previewOrigin, staticDir, samplePosts, env = {}, now = () => new Date() } = options;
  const { WEATHER_URL, SAMPLE_WEATHER, ...chosen } = readEnvironment(devSettingsSchema, env);
  // PHOTO_DIR is always our own: the sweep would empty a folder that belongs to another database.
  const settings = { ...chosen, PORT: port, DATABASE_URL: await ensureDatabase(databaseName), PHOTO_DIR: photoDirOf(databaseName) };
  if (!WEATHER_URL) settings.WEATHER_CREDIT = 'Stillgrass sample data';

  const parts: ServerParts = {
    settings,
    upstream: WEATHER_URL ? createHttpUpstream(WEATHER_URL) : createSampleUpstream(SAMPLE_WEATHER, now),
    photos: await openPhotoFolder(settings.PHOTO_DIR),
    db: await openDatabase(settings),
    now,
    logStream: process.stdout,
  };
  const server = buildServer(parts);
  server.register(sampleTileRoutes);
  if (samplePosts) addSamplePosts(server, parts);
  if (previewOrigin) server.register(fastifyCors, { origin: [previewOrigin], methods: ['GET', 'POST', 'DELETE'] });
  if (staticDir) server.register(previewRoutes, { staticDir });

  return {
    url: await listen(server, settings),
    databaseUrl: settings.DATABASE_URL,
    usesSampleWeather: !WEATHER_URL,
    sampleWeather: SAMPLE_WEATHER,
    async close() {
      const closed = server.close();
      // A browser keeps spare connections open, and nobody here wants to wait for them.
      server.server.closeAllConnections();
      await closed;
    },
  };
}

async function sampleTileRoutes(server: FastifyInstance): Promise<void> {
  const index = z.coerce.number().int();
  const tileSchema = z.object({ zoom: index.min(0).max(22), x: index, y: index });
  server.get('/sample-tiles/:zoom/:x/:y.svg', async (request, reply) => {
    const { zoom, x, y } = parseInput(tileSchema, request.params);
    return reply
      .type('image/svg+xml')
      .header('cache-control', 'max-age=3600')
      .send(drawSampleTile(zoom, x, y));
  });
}

async function previewRoutes(server: FastifyInstance, { staticDir }: { staticDir: string }): Promise<void> {
  await server.register(fastifyStatic, { root: resolve(staticDir), serve: false });
  server.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    const isScreen = !path.startsWith('v1/') && !/\.\w+$/.test(path);
    return reply.sendFile(isScreen ? 'index.html' : path);
  });
}
