import { randomUUID } from 'node:crypto';

import { postSchema } from '@stillgrass/contract/posts';

import { newPost, refusal, statusesOf, times } from '../support/client';
import { setUpSite } from '../support/site';

const site = setUpSite();
const device = randomUUID();
const id = randomUUID();

test('the server rounds the point and sets the time and the counts itself', async () => {
  const server = await site.start();
  const claims = { createdAt: '2099-01-01T00:00:00.000Z', reportCount: -9, hidden: true };
  const { status, body } = await server.post({ lat: 38.41892, lon: 27.12872, ...claims });
  expect(status).toBe(201);
  expect(postSchema.strict().parse(body)).toMatchObject({
    lat: 38.419,
    lon: 27.129,
    createdAt: site.now().toISOString(),
    reportCount: 0,
    hidden: false,
  });
});

test.each(['', '🦟'.repeat(280), `<b>'); drop table posts; --\n$1 \\`])('caption %# is stored as it was typed', async (caption) => {
  const server = await site.start();
  await server.post({ caption });
  expect(await server.captions()).toEqual([caption]);
});

test("a caption is checked against its own language's word list", async () => {
  const server = await site.start();
  expect(await server.post({ caption: 'Fucking mosquitoes' })).toMatchObject(refusal(422, 'profane_caption'));
  expect(await site.photoFiles()).toEqual([]);
  expect((await server.post({ caption: 'A bite on my arm' })).status).toBe(201);
});

test.each([
  ['281 characters', { caption: 'a'.repeat(281) }],
  ['a zero character', { caption: 'a\0b' }],
  ['half an emoji', { caption: '\ud83e' }],
  ['an unknown locale', { locale: 'xx' }],
  ['a latitude alone', { lat: 1 }],
  ['a latitude past the pole', { lat: 91, lon: 0 }],
  ['an id that is no UUID', { id: '../photo' }],
])('a post with %s is refused', async (_, fields) => {
  expect(await (await site.start()).post(fields)).toMatchObject(refusal(400, 'invalid_input'));
});

test('a write needs a device id', async () => {
  const reply = await (await site.start()).call('POST', '/v1/posts', { body: await newPost() });
  expect(reply).toMatchObject(refusal(400, 'invalid_input'));
  expect(reply.body.message).toContain('x-device-id');
});

test('the same id again gives its device the stored post, and any other device a conflict', async () => {
  const server = await site.start();
  const { body: stored } = await server.post({ id }, device);
  expect(await server.post({ id: id.toUpperCase(), caption: 'Changed' }, device.toUpperCase())).toMatchObject({
    status: 200,
    body: stored,
  });
  expect(await server.post({ id })).toMatchObject(refusal(409, 'id_taken'));
});

test('simultaneous repeats on two instances make one post with one photo, and count once', async () => {
  const servers = await times(2, () => site.start());
  const replies = await times(12, (index) => servers[index % 2].post({ id }, device));
  expect(statusesOf(replies)).toEqual([...Array(11).fill(200), 201]);
  expect(await site.photoFiles()).toHaveLength(2);
  expect(statusesOf(await times(2, (index) => servers[index].get(replies[0].body.photoPath)))).toEqual([200, 200]);
  expect(await site.rowsOf('quotas')).toMatchObject([{ used: 1 }]);
});

test('only its own device deletes a post, which the published author id cannot stand in for', async () => {
  const server = await site.start();
  const { body: post } = await server.post({ id }, device);
  const deleteAs = (caller) => server.call('DELETE', `/v1/posts/${id}`, { device: caller });

  expect(await deleteAs(post.authorId)).toMatchObject(refusal(404, 'not_found'));
  expect((await deleteAs(device)).status).toBe(204);
  expect(await deleteAs(device)).toMatchObject(refusal(404, 'not_found'));
  expect((await server.get(post.photoPath)).status).toBe(404);
  expect(await site.photoFiles()).toEqual([]);
});

test("deleting all takes the caller's posts from every district, hidden ones too, and nobody else's", async () => {
  const server = await site.start();
  await server.post({ id }, device);
  await server.reportThrice(id);
  await server.post({ districtKey: 'kochi-in', cell: '99:762' }, device);
  await server.post({ caption: "A neighbour's" });

  expect(statusesOf(await times(2, () => server.call('DELETE', '/v1/posts', { device })))).toEqual([204, 204]);
  expect(await site.rowsOf('posts')).toMatchObject([{ caption: "A neighbour's" }]);
  expect(await site.rowsOf('reports')).toEqual([]);
  expect(await site.photoFiles()).toHaveLength(2);
});
