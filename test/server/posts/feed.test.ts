import { randomUUID } from 'node:crypto';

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

test('a page that was read before shows at once what another instance changed', async () => {
  const [reader, writer] = await times(2, () => site.start());
  const [id, device] = [randomUUID(), randomUUID()];
  const read = async () => (await reader.feed()).body.posts;

  await writer.post({ id, caption: 'First' }, device);
  expect(await read()).toMatchObject([{ caption: 'First', reportCount: 0 }]);
  await writer.report(id);
  expect(await read()).toMatchObject([{ reportCount: 1 }]);
  await writer.call('DELETE', '/v1/posts', { device });
  expect(await read()).toEqual([]);
  await writer.post({ id, caption: 'Same id' }, device);
  expect(await read()).toMatchObject([{ caption: 'Same id', reportCount: 0 }]);

  await writer.post();
  expect([await reader.captions({ limit: 1 }), await reader.captions({ limit: 2 })].map(({ length }) => length)).toEqual([1, 2]);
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
