import fc from 'fast-check';

import { DAY_MS } from '@/shared/domain/calendar';
import { markSent, queuePost } from '@/shared/domain/outbox';
import { allowedBy, withJustSent } from '@/shared/domain/sightings';
import { syncSightings } from '@/shared/domain/sightingsSync';
import { createMemoryCommunityApi } from '@test/support/fakes/communityApi';
import { aDevice, aPostIn, TOKAT } from '@test/support/posts';

const START = Date.parse('2026-07-01T08:00:00Z');

function aDistrict() {
  let time = START;
  let saved = [];
  const api = createMemoryCommunityApi(() => new Date(time++));
  const neighbour = aDevice();
  const moderation = { hiddenPostIds: [], blockedAuthors: [] };

  return {
    api,
    neighbour,
    moderation,
    savedCount: () => saved.length,
    pass: (ms) => (time += ms),
    async post(count, author = neighbour) {
      for (let made = 0; made < count; made++) await api.createPost(aPostIn(TOKAT), author);
    },
    async sync() {
      let downloaded = 0;
      const isAllowed = allowedBy(moderation);
      const readPage = async (paging) => {
        const page = await api.listPosts({ ...TOKAT, ...paging });
        downloaded += page.posts.length;
        return page;
      };
      saved = await syncSightings({ saved, readPage, readTally: (since) => api.tallyPosts({ ...TOKAT, since }), isAllowed });
      return { visible: saved.filter(isAllowed), downloaded };
    },
  };
}

describe("a district's saved posts", () => {
  it('are topped up with five posts, however many there are', async () => {
    const district = aDistrict();
    await district.post(150);
    await district.sync();
    await district.post(2);

    expect(await district.sync()).toEqual({ visible: district.api.stored(), downloaded: 5 });
  });

  it('cost no download while nothing changes but that the oldest expire', async () => {
    const district = aDistrict();
    await district.post(30);
    district.pass(20 * DAY_MS);
    await district.post(40);
    await district.sync();
    district.pass(20 * DAY_MS);

    expect(await district.sync()).toEqual({ visible: district.api.stored().slice(0, 40), downloaded: 0 });
  });

  it('reach past a blocked author who fills whole pages, and download those pages once', async () => {
    const district = aDistrict();
    await district.post(4);
    const wanted = district.api.stored();
    await district.post(450, aDevice());
    await district.sync();
    district.moderation.blockedAuthors.push({ id: district.api.stored()[0].authorId });

    expect((await district.sync()).visible).toEqual(wanted);
    expect(await district.sync()).toEqual({ visible: wanted, downloaded: 0 });
  });

  it('stop at 1,000 in a district that blocked authors have flooded', async () => {
    const district = aDistrict();
    await district.post(1300);
    district.moderation.blockedAuthors.push({ id: district.api.stored()[0].authorId });
    await district.sync();

    expect(district.savedCount()).toBe(1000);
    expect(await district.sync()).toEqual({ visible: [], downloaded: 0 });
  });

  it('stop at the newest 200, and are then topped up like any other', async () => {
    const district = aDistrict();
    await district.post(450);
    expect(await district.sync()).toEqual({ visible: district.api.stored().slice(0, 200), downloaded: 200 });

    await district.post(1);
    expect(await district.sync()).toEqual({ visible: district.api.stored().slice(0, 200), downloaded: 5 });
  });

  it('lose a removed post at the next refresh, which reads only as far as that post', async () => {
    const district = aDistrict();
    await district.post(150);
    const { visible: before } = await district.sync();
    await district.api.deletePost(before[20].id, district.neighbour);

    expect(await district.sync()).toEqual({ visible: district.api.stored(), downloaded: 25 });
  });

  it('are not read again because a full list has lost a post', async () => {
    const district = aDistrict();
    await district.post(450);
    district.moderation.hiddenPostIds.push((await district.sync()).visible[7].id);

    expect((await district.sync()).downloaded).toBe(0);
  });

  it("equal the server's, whatever is posted, removed or expires between refreshes", async () => {
    const round = fc.record({ added: fc.nat(40), removed: fc.array(fc.nat(80), { maxLength: 8 }), days: fc.nat(20) });
    await fc.assert(
      fc.asyncProperty(fc.array(round, { maxLength: 5 }), async (rounds) => {
        const district = aDistrict();
        for (const { added, removed, days } of rounds) {
          await district.post(added);
          const doomed = district.api.stored().filter((_, index) => removed.includes(index));
          for (const { id } of doomed) await district.api.deletePost(id, district.neighbour);
          district.pass(days * 0.99 * DAY_MS);

          expect((await district.sync()).visible).toEqual((await district.api.listPosts({ ...TOKAT, limit: 200 })).posts);
        }
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

describe("the user's own post", () => {
  const listingAt = (ms, posts = []) => ({ posts, askedAt: new Date(START + ms).toISOString() });
  let own;

  beforeAll(async () => {
    const content = aPostIn(TOKAT);
    own = markSent(queuePost(content, new Date(START)), await createMemoryCommunityApi().createPost(content, aDevice()), new Date(START));
  });

  it('counts once from the moment it is sent', () => {
    expect(withJustSent(undefined, [own], TOKAT)).toEqual([own.published]);
    expect(withJustSent(listingAt(-1), [own], TOKAT)).toEqual([own.published]);
    expect(withJustSent(listingAt(-1, [own.published]), [own], TOKAT)).toEqual([own.published]);
  });

  it('does not count while pending, in another feed, or once the server has dropped it', () => {
    expect(withJustSent(undefined, [queuePost(aPostIn(TOKAT), new Date(START))], TOKAT)).toEqual([]);
    expect(withJustSent(undefined, [own], { ...TOKAT, mode: 'tick' })).toEqual([]);
    expect(withJustSent(undefined, [own], { ...TOKAT, district: 'izmir-tr', cell: '384:271' })).toEqual([]);
    expect(withJustSent(listingAt(1), [own], TOKAT)).toEqual([]);
  });
});
