import { FEED_PAGE_MAX, TALLY_POSTS_MAX } from '@stillgrass/contract/limits';
import { tallyOf, type FeedPage, type Post, type Tally } from '@stillgrass/contract/posts';

/** The newest visible posts that are kept for the map and for the feed offline. */
const KEPT = FEED_PAGE_MAX;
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
  const endOfFull = (posts: Post[]) => posts.slice(0, TALLY_POSTS_MAX).filter(isAllowed)[KEPT - 1] ?? posts[TALLY_POSTS_MAX - 1];
  const tally = saved.length > 0 ? await readTally(endOfFull(saved)?.createdAt) : undefined;

  let current = confirmedBy(tally, saved);
  let paging: Parameters<Sync['readPage']>[0] = { limit: tally ? FIRST_TOP_UP : FEED_PAGE_MAX };
  const posts: Post[] = [];
  while (!current) {
    const { posts: older, nextCursor } = await readPage(paging);
    posts.push(...older);
    current = !nextCursor || endOfFull(posts) ? posts : confirmedBy(tally, joinNewest({ posts, nextCursor }, saved));
    paging = { limit: Math.min(paging.limit * TOP_UP_GROWTH, FEED_PAGE_MAX), cursor: nextCursor ?? undefined };
  }

  const end = endOfFull(current);
  return end ? current.slice(0, current.indexOf(end) + 1) : current;
}
