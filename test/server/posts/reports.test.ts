import { randomUUID } from 'node:crypto';

import { refusal, statusesOf, times } from '../support/client';
import { setUpSite } from '../support/site';

const site = setUpSite();

test('three devices hide a post and its photos from everyone, also when they report at once', async () => {
  const server = await site.start();
  const { body: post } = await server.post();
  expect(statusesOf(await server.reportThrice(post.id))).toEqual([204, 204, 204]);
  expect(await server.captions()).toEqual([]);
  for (const path of [post.photoPath, post.thumbnailPath]) expect(await server.get(path)).toMatchObject(refusal(404, 'not_found'));
});

test("a device's simultaneous repeats count once, and the author's report not at all", async () => {
  const servers = await times(2, () => site.start());
  const devices = [randomUUID(), randomUUID(), randomUUID()];
  const { body: post } = await servers[0].post({}, devices[0]);

  const replies = await times(18, (index) => servers[index % 2].report(post.id, devices[index % 3]));
  expect(statusesOf(replies)).toEqual(Array(18).fill(204));
  expect((await servers[1].feed()).body.posts).toMatchObject([{ reportCount: 2, hidden: false }]);
});

test('an unknown post cannot be reported', async () => {
  expect(await (await site.start()).report(randomUUID())).toMatchObject(refusal(404, 'not_found'));
});
