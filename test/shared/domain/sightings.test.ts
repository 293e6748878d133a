import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/shared/domain/calendar';
import { markSent, queuePost } from '@/shared/domain/outbox';
import { allowedBy, withJustSent } from '@/shared/domain/sightings';
import { syncSightings } from '@/shared/domain/sightingsSync';
import { createMemoryCommunityApi } from '@test/support/fakes/communityApi';
import { aDevice, aPostIn, TOKAT } from '@test/support/posts';

const START = Date.parse('2026-07-01T08:00:00Z');

function aDistrict() {
  let time = START;
  let saved;
  const api = createMemoryCommunityApi(() => new Date(time));
  const neighbour = aDevice();
  const moderation = { hiddenPostIds: [], blockedAuthors: [] };

  return {
    api,
    neighbour,
    moderation,
    savedCount: () => saved.posts.length,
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
      saved = await syncSightings({ saved, readPage, isAllowed, now: new Date(time) });
      return { visible: saved.posts.filter(isAllowed), downloaded };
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

  it('reach past a blocked author who fills whole pages, and keep no more than 200 of theirs', async () => {
    const district = aDistrict();
    await district.post(4);
    const wanted = district.api.stored();
    await district.post(450, aDevice());
    district.moderation.blockedAuthors.push({ id: district.api.stored()[0].authorId });

    expect((await district.sync()).visible).toEqual(wanted);
    expect(district.savedCount()).toBe(204);
  });

  it('stop at the newest 200', async () => {
    const district = aDistrict();
    await district.post(450);

    expect(await district.sync()).toEqual({ visible: district.api.stored().slice(0, 200), downloaded: 200 });
  });

  it('lose a removed post at once if it is among the newest, and by the next whole read otherwise', async () => {
    const district = aDistrict();
    await district.post(40);
    const { visible: before } = await district.sync();
    await district.api.deletePost(before[1].id, district.neighbour);
    await district.api.deletePost(before[30].id, district.neighbour);

    expect((await district.sync()).visible).not.toContainEqual(before[1]);
    district.pass(DAY_MS);
    expect((await district.sync()).visible).toEqual(district.api.stored());
  });

  it('never miss or double a post, whatever is posted and removed between refreshes', async () => {
    const round = fc.record({ added: fc.nat(40), removed: fc.array(fc.nat(30), { maxLength: 8 }), minutes: fc.nat(600) });
    await fc.assert(
      fc.asyncProperty(fc.array(round, { maxLength: 4 }), async (rounds) => {
        const district = aDistrict();
        for (const { added, removed, minutes } of rounds) {
          await district.post(added);
          const doomed = district.api.stored().filter((_, index) => removed.includes(index));
          for (const { id } of doomed) await district.api.deletePost(id, district.neighbour);
          district.pass(minutes * MINUTE_MS);

          const live = district.api.stored();
          expect((await district.sync()).visible.filter((post) => live.includes(post))).toEqual(live);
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
