import { FEED_PAGE_MAX, TALLY_POSTS_MAX } from '@stillgrass/contract/limits';
import { tallyOf, type FeedPage, type Post, type Tally } from '@stillgrass/contract/posts';

/** The newest visible posts that are kept for the map and for the feed offline. */
const KEPT = FEED_PAGE_MAX;
/** A list with no more room than this counts as full, so that losing a few posts does not start a search for older ones. */
const SPARE_ROOM = 20;
const FIRST_TOP_UP = 5;
const TOP_UP_GROWTH = 4;

type Sync = {
  saved: Post[];
  readPage(paging: { limit: number; cursor?: string }): Promise<FeedPage>;
  readTally(since?: string): Promise<Tally>;
  isAllowed(post: Post): boolean;
};

/** Puts the server's newest posts in place of the saved list's head. Null if unknown posts may lie between the two. */
export function joinNewest(newest: FeedPage, saved: Post[]): Post[] | null {
  if (!newest.nextCursor) return newest.posts;
  const seam = saved.findIndex(({ id }) => id === newest.posts.at(-1)?.id);
  return seam < 0 ? null : [...newest.posts, ...saved.slice(seam + 1)];
}

/** The posts that the server tallied, which leaves out those that have expired. Null if it tallied others. */
function confirmedBy(tally: Tally | undefined, posts: Post[] | null): Post[] | null {
  const live = tally && posts?.slice(0, tally.count);
  return live && tallyOf(live).checksum === tally.checksum ? live : null;
}

/** Brings a district's saved posts up to date. It reads from the top only as far as the server's tally shows a change. */
export async function syncSightings({ saved, readPage, readTally, isAllowed }: Sync): Promise<Post[]> {
  // Hidden and blocked posts take no visible post's place. They are kept so that Undo and Unblock work offline.
  const roomAfter = (posts: Post[]) => Math.min(KEPT - posts.filter(isAllowed).length, TALLY_POSTS_MAX - posts.length);
  const oldest = saved.at(-1);
  const tally = oldest && (await readTally(roomAfter(saved) <= SPARE_ROOM ? oldest.createdAt : undefined));

  async function readOn(read: Post[], limit: number, cursor?: string): Promise<Post[]> {
    const { posts: older, nextCursor } = await readPage({ limit: Math.min(limit, roomAfter(read)), cursor });
    const posts = [...read, ...older];
    if (!nextCursor || roomAfter(posts) <= SPARE_ROOM) return posts;
    return confirmedBy(tally, joinNewest({ posts, nextCursor }, saved)) ?? readOn(posts, limit * TOP_UP_GROWTH, nextCursor);
  }

  const current = confirmedBy(tally, saved) ?? (await readOn([], tally ? FIRST_TOP_UP : KEPT));
  while (roomAfter(current) < 0) current.pop();
  return current;
}
