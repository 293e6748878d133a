import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';

import { FEED_PAGE_MAX } from '@stillgrass/contract/limits';
import type { Mode } from '@stillgrass/contract/mode';
import { postPointOf } from '@stillgrass/contract/posts';
import type { ServerParts } from '@stillgrass/server/parts';
import type { PhotoFiles } from '@stillgrass/server/photos/photoFolder';
import { reencodePhoto } from '@stillgrass/server/photos/reencode';
import { authorIdOf, hashAsUuid } from '@stillgrass/server/posts/author';
import { deletePosts } from '@stillgrass/server/posts/deletePosts';
import { selectFromFeed } from '@stillgrass/server/posts/feed';
import { feedQuerySchema, type FeedQuery } from '@stillgrass/server/posts/inputs';
import { addMs, HOUR_MS } from '@stillgrass/server/time';

import { drawPicture, type Scene } from './pictures';

const GARDENER = authorIdOf('5a3b1e00-0000-4000-8000-000000000001');
const NEIGHBOUR = authorIdOf('5a3b1e00-0000-4000-8000-000000000002');
const HIKER = authorIdOf('5a3b1e00-0000-4000-8000-000000000003');
const AUTHORS = [GARDENER, NEIGHBOUR, HIKER];

/** `spot` is a point's place within the cell, north and east, from 0 to 1. */
type Sample = { scene: Scene; mode: Mode; author: string; hoursAgo: number; caption: string; spot?: [number, number] };

// prettier-ignore
const SAMPLES: Sample[] = [
  { scene: 'mosquito', mode: 'mosquito', author: GARDENER, hoursAgo: 2, spot: [0.54, 0.47], caption: 'Striped legs, and biting in broad daylight by the allotments.' },
  { scene: 'bucket', mode: 'mosquito', author: NEIGHBOUR, hoursAgo: 29, caption: 'Larvae in a forgotten bucket, a week after the rain. Emptied and scrubbed.' },
  { scene: 'tyre', mode: 'mosquito', author: GARDENER, hoursAgo: 220, spot: [0.38, 0.62], caption: 'An old tyre full of water behind the bus stop.' },
  { scene: 'tickOnGrass', mode: 'tick', author: HIKER, hoursAgo: 5, spot: [0.58, 0.56], caption: 'Waiting on a grass stem at knee height, right by the path.' },
  { scene: 'tickOnCloth', mode: 'tick', author: NEIGHBOUR, hoursAgo: 53, caption: 'On my trouser leg after walking the dog. Light clothes help.' },
  { scene: 'path', mode: 'tick', author: HIKER, hoursAgo: 270, spot: [0.42, 0.36], caption: 'The meadow trail is overgrown. Keep to the middle.' },
];

const pictures: Partial<Record<Scene, Promise<PhotoFiles>>> = {};
const pictureOf = (scene: Scene) => (pictures[scene] ??= drawPicture(scene).then((jpeg) => reencodePhoto(jpeg.toString('base64'))));

/** Stores sample posts in a feed just before it is first read, so that they are there wherever the preview's home is. */
export function addSamplePosts(server: FastifyInstance, parts: ServerParts): void {
  const filledFeeds = new Map<string, Promise<void>>();
  // Feeds overlap, so each must see what the one before it stored.
  const inTurn = pLimit(1);

  // Those of an earlier run go, so that the samples are always as recent as listed.
  server.addHook('onReady', async () => {
    await deletePosts(parts, (eb) => eb('author_id', 'in', AUTHORS));
  });

  server.addHook('preHandler', async (request) => {
    const { data: feed } = feedQuerySchema.safeParse(request.query);
    if (!feed) return;
    const feedName = JSON.stringify([feed.district, feed.cell, feed.mode]);
    const warn = (error: unknown) => request.log.warn({ err: error }, 'The sample posts could not be stored');
    if (!filledFeeds.has(feedName)) filledFeeds.set(feedName, inTurn(fillFeed, parts, feed, feedName).catch(warn));
    await filledFeeds.get(feedName);
  });
}

async function fillFeed({ db, photos, now }: ServerParts, { district, cell, mode }: FeedQuery, feedName: string): Promise<void> {
  const shown = await selectFromFeed<{ author_id: string }>({ db, now }, 'author_id', { district, cell, mode, limit: FEED_PAGE_MAX });
  const showsNeighboursSamples = shown.some((post) => AUTHORS.includes(post.author_id));
  if (showsNeighboursSamples) return;

  const rows = SAMPLES.filter((sample) => sample.mode === mode).map(async ({ scene, author, hoursAgo, caption, spot }) => ({
    // The same id on every run, so that a hidden sample stays hidden.
    id: hashAsUuid(feedName + scene),
    author_id: author,
    mode,
    caption,
    photo_id: await photos.save(await pictureOf(scene)),
    district_key: district,
    cell_row: cell.row,
    cell_column: cell.column,
    created_at: addMs(now(), -hoursAgo * HOUR_MS),
    ...(spot && postPointOf({ lat: Math.min((cell.row + spot[0]) / 10, 90), lon: Math.min((cell.column + spot[1]) / 10, 180) })),
  }));
  await db
    .insertInto('posts')
    .values(await Promise.all(rows))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
