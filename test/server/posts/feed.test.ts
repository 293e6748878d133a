import { feedPageSchema } from '@stillgrass/contract/posts';
import { DAY_MS } from '@stillgrass/server/time';

import { refusal, times } from '../support/client';
import { setUpSite } from '../support/site';

const site = setUpSite();

test("the feed holds one mode's posts of the last 30 days, newest first", async () => {
  const server = await site.start();
  for (const caption of ['oldest', 'older', 'newest']) {
    await server.post({ caption });
    site.advance(DAY_MS);
  }
  await server.post({ caption: 'a tick', mode: 'tick' });
  expect(await server.captions()).toEqual(['newest', 'older', 'oldest']);

  site.advance(27 * DAY_MS);
  expect(await server.captions()).toEqual(['newest', 'older']);
  expect(await server.captions({ mode: 'tick' })).toEqual(['a tick']);
});

test('a post matches once, by its cell under any name or by its district within ten cells', async () => {
  const server = await site.start();
  const shown = ['izmir-tr 384:271', 'измир-tr 384:271', 'izmir-tr 394:281', 'izmir-tr 374:261', 'izmir-tr 384:272'];
  const leftOut = ['izmir-tr 395:271', 'izmir-tr 373:271', 'izmir-tr 384:282', 'izmir-tr 384:260', 'buca-tr 384:272'];
  for (const caption of [...shown, ...leftOut])
    await server.post({ caption, districtKey: caption.split(' ')[0], cell: caption.split(' ')[1] });
  expect((await server.captions()).sort()).toEqual(shown.sort());
});

test('a district reaches across the date line', async () => {
  const server = await site.start();
  await server.post({ caption: 'east side', districtKey: 'taveuni-fj', cell: '-168:-1800' });
  expect(await server.captions({ district: 'taveuni-fj', cell: '-168:1790' })).toEqual(['east side']);
  expect(await server.captions({ district: 'taveuni-fj', cell: '-168:1789' })).toEqual([]);
});

test('paging gives every post once, though many share an instant and new ones arrive', async () => {
  const server = await site.start();
  const sent = await times(24, (index) => server.post({ cell: `384:${271 + (index % 3)}` }));
  expect((await server.feed()).body.posts).toHaveLength(20);

  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(feedPageSchema.parse((await server.feed({ limit: 6, ...(cursor && { cursor }) })).body));
    site.advance(1);
    await server.post();
  } while (pages.at(-1).nextCursor);

  expect(pages).toHaveLength(4);
  expect(pages.flatMap((page) => page.posts.map((post) => post.id)).sort()).toEqual(sent.map(({ body }) => body.id).sort());
});

test('the feed gives a post exactly as its upload did', async () => {
  const server = await site.start();
  const { body: post } = await server.post({ caption: '"İki" \\ 蚊\n🦟', lat: -0.001, lon: 27.1 });
  expect((await server.feed()).body).toEqual({ posts: [post], nextCursor: null });
});

test.each([
  { limit: 201 },
  { limit: 0 },
  { mode: 'flea' },
  { cell: '38.4:27.1' },
  { cell: '901:0' },
  { district: '' },
  { district: 'a\0' },
  { cursor: 'next' },
])('a feed request with %j is refused, and the message names the field', async (query) => {
  const reply = await (await site.start()).feed(query);
  expect(reply).toMatchObject(refusal(400, 'invalid_input'));
  expect(reply.body.message).toContain(Object.keys(query)[0]);
});
