import { randomUUID } from 'node:crypto';

import { createHttpCommunityApi } from '@/device/http/communityApi';
import { DAY_MS } from '@/shared/domain/calendar';
import { UnreachableError } from '@/shared/services/errors';
import { dropDatabase } from '@dev/server/database';
import { startDevServer } from '@dev/server/startDevServer';
import { tallyOf } from '@stillgrass/contract/posts';
import { createMemoryCommunityApi } from '@test/support/fakes/communityApi';
import { aDevice, aPostIn } from '@test/support/posts';

const databaseName = `stillgrass_api_${randomUUID().slice(0, 8)}`;
let time = Date.now();
const now = () => new Date((time += 1));
let server;

beforeAll(async () => (server = await startDevServer({ databaseName, now })));
afterAll(() => server.close().then(() => dropDatabase(databaseName)));

describe.each([
  ['the in-memory version', () => createMemoryCommunityApi(now)],
  ['the HTTP client and the real server', () => createHttpCommunityApi(server.url)],
])('%s', (_, createApi) => {
  let api, town, author;
  let row = 0;

  beforeEach(() => {
    api = createApi();
    author = aDevice();
    row += 30;
    town = { district: 'são-joão-br', cell: `${row}:-466`, mode: 'mosquito' };
  });

  const post = (fields = {}, caller = author) => api.createPost(aPostIn(town, fields), caller);
  const listed = async () => (await api.listPosts(town)).posts;

  it('publishes a post with a rounded point, under an author id that is not the device id', async () => {
    const first = await post({ caption: '<b>蚊</b> & 🦟', lat: 3.04567, lon: -46.55512 });
    const second = await post();

    expect(first).toMatchObject({ caption: '<b>蚊</b> & 🦟', lat: 3.046, lon: -46.555, authorId: second.authorId, hidden: false });
    expect(second).toMatchObject({ lat: null, lon: null });
    expect(await listed()).toEqual([second, first]);
    expect(JSON.stringify(first)).not.toContain(author.deviceId);
  });

  it('lists one mode, from the same cell or from a nearby cell of the same district', async () => {
    const sameCell = await post({ districtKey: 'grid:other-name' });
    const sameDistrict = await post({ cell: `${row + 10}:-466` });
    await post({ cell: `${row + 11}:-466` });
    await post({ cell: `${row + 1}:-466`, districtKey: 'next-town-br' });
    await post({ mode: 'tick' });

    expect(await listed()).toEqual([sameDistrict, sameCell]);
  });

  it('pages without gaps or repeats while new posts arrive', async () => {
    const posts = [await post(), await post(), await post()].reverse();
    const first = await api.listPosts({ ...town, limit: 2 });
    await post();

    expect(first.posts).toEqual(posts.slice(0, 2));
    expect(await api.listPosts({ ...town, limit: 2, cursor: first.nextCursor })).toEqual({ posts: posts.slice(2), nextCursor: null });
  });

  it('tallies the posts that it lists, or those from an instant on', async () => {
    const [oldest, middle, newest, removed] = [await post(), await post(), await post(), await post()];
    await post({ mode: 'tick' });
    await api.deletePost(removed.id, author);

    expect(await api.tallyPosts(town)).toEqual(tallyOf([oldest, middle, newest]));
    expect(await api.tallyPosts({ ...town, since: middle.createdAt })).toEqual(tallyOf([middle, newest]));
    time += 31 * DAY_MS;
    expect(await api.tallyPosts({ ...town, since: middle.createdAt })).toEqual({ count: 0, checksum: 0 });
  });

  it('stops listing a post after 30 days', async () => {
    await post();
    time += 29 * DAY_MS;
    expect(await listed()).toHaveLength(1);
    time += 2 * DAY_MS;
    expect(await listed()).toEqual([]);
  });

  it('stores simultaneous repeats once, and refuses the same id from another device', async () => {
    const id = randomUUID();
    const [first, ...repeats] = await Promise.all([post({ id }), post({ id }), post({ id })]);

    expect(repeats).toEqual([first, first]);
    expect(await listed()).toEqual([first]);
    await expect(post({ id }, aDevice())).rejects.toMatchObject({ code: 'id_taken' });
  });

  it('refuses a curse, a caption over 280 characters and an oversized page', async () => {
    await expect(post({ caption: 'Merde', locale: 'fr' })).rejects.toMatchObject({ code: 'profane_caption' });
    await expect(post({ caption: '🦟'.repeat(281) })).rejects.toMatchObject({ code: 'invalid_input' });
    await expect(api.listPosts({ ...town, limit: 201 })).rejects.toMatchObject({ code: 'invalid_input' });
    expect([await post({ caption: '🦟'.repeat(280) })]).toEqual(await listed());
  });

  it('hides a post once three devices other than its author have reported it', async () => {
    const { id } = await post();
    const eager = aDevice();
    await Promise.all([eager, eager, eager, author, aDevice()].map((caller) => api.reportPost(id, caller)));
    expect(await listed()).toMatchObject([{ id, reportCount: 2 }]);

    await api.reportPost(id, aDevice());
    expect(await listed()).toEqual([]);
    await expect(api.reportPost(randomUUID(), eager)).rejects.toMatchObject({ code: 'not_found' });
  });

  it("deletes one or all of the caller's own posts, and nobody else's", async () => {
    const [mine, alsoMine, theirs] = [await post(), await post(), await post({}, aDevice())];

    await expect(api.deletePost(theirs.id, author)).rejects.toMatchObject({ code: 'not_found' });
    await api.deletePost(mine.id, author);
    expect(await listed()).toEqual([theirs, alsoMine]);
    await api.deleteAllPosts(author);
    expect(await listed()).toEqual([theirs]);
  });

  it('sends nothing for a caller that was stopped', async () => {
    await expect(post({}, { ...author, signal: AbortSignal.abort() })).rejects.toBeInstanceOf(UnreachableError);
    expect(await listed()).toEqual([]);
  });
});
