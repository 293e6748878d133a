import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { parseCommand } from '@stillgrass/server/moderation/commands';

import { refusal } from './support/client';
import { spawnProgram } from './support/serverProcess';
import { setUpSite } from './support/site';

const site = setUpSite();
const moderate = async (server, ...words) => parseCommand(words)(server.parts);

test('the list shows reported posts, the most reported first, with their photo file and harmless text', async () => {
  const server = await site.start();
  const { body: once } = await server.post({ caption: 'Clear\u001b[2J\nscreen' });
  const { body: thrice } = await server.post();
  await server.post();
  await server.report(once.id);
  await server.reportThrice(thrice.id);

  const { exitCode, stdout } = await spawnProgram('server/moderate.ts', site.env({ WEATHER_URL: '' }), ['list']).ended;
  expect(exitCode).toBe(0);
  expect(stdout.match(/^Post .*/gm)).toEqual([`Post ${thrice.id}`, `Post ${once.id}`]);
  expect(stdout).toContain('3, hidden');
  expect(stdout).toContain('Clear [2J screen');
  expect(existsSync(/Photo +(.*)/.exec(stdout)[1])).toBe(true);
});

test('a restored post is shown again, leaves the list, and is not hidden by more reports', async () => {
  const server = await site.start();
  const { body: post } = await server.post();
  await server.reportThrice(post.id);
  await moderate(server, 'restore', post.id);
  await server.reportThrice(post.id);

  expect(await server.captions()).toEqual([post.caption]);
  expect((await server.get(post.photoPath)).status).toBe(200);
  expect(await moderate(server, 'list')).toBe('Reported posts: 0.');
});

test('a removed post is gone with its files', async () => {
  const server = await site.start();
  await moderate(server, 'remove', (await server.post()).body.id);
  expect(await server.captions()).toEqual([]);
  expect(await site.photoFiles()).toEqual([]);
});

test("a ban hides an author's posts and stops their posts and reports, until it is undone", async () => {
  const server = await site.start();
  const device = randomUUID();
  const { body: neighbours } = await server.post({ caption: "A neighbour's" });
  const {
    body: { authorId },
  } = await server.post({ caption: 'Harmless' }, device);
  await server.reportThrice((await server.post({ caption: 'Reported' }, device)).body.id);

  await moderate(server, 'ban', authorId);
  expect(await server.captions()).toEqual(["A neighbour's"]);
  expect(await server.post({}, device)).toMatchObject(refusal(403, 'banned'));
  expect(await server.report(neighbours.id, device)).toMatchObject(refusal(403, 'banned'));
  expect(await moderate(server, 'list')).toContain(`Banned ${authorId}`);

  await moderate(server, 'unban', authorId);
  expect((await server.captions()).sort()).toEqual(["A neighbour's", 'Harmless']);
  expect((await server.post({}, device)).status).toBe(201);
});

test("an author can be banned after their last post is gone, and a post's id bans nobody", async () => {
  const server = await site.start();
  const device = randomUUID();
  const { id, authorId } = (await server.post({}, device)).body;
  await expect(moderate(server, 'ban', id)).rejects.toThrow(`Its author is ${authorId}`);

  await moderate(server, 'remove', id);
  await moderate(server, 'ban', authorId);
  expect(await server.post({}, device)).toMatchObject(refusal(403, 'banned'));
});

test.each([
  [[], 'Usage'],
  [['remove'], 'Usage'],
  [['remove', '12'], 'is not an id'],
  [['remove', randomUUID()], 'There is no post'],
  [['restore', randomUUID()], 'There is no post'],
  [['unban', randomUUID()], 'is not banned'],
])('mistaken command %# says what is wrong', async (words, message) => {
  await expect(moderate(await site.start(), ...words)).rejects.toThrow(message);
});
