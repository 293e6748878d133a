import { FEED_PAGE_MAX } from '@stillgrass/contract/limits';
import type { FeedPage, Post } from '@stillgrass/contract/posts';

import { HOUR_MS } from './calendar';
import type { Listing } from './sightings';

/** Covers the four posts that fill the score's +10. */
const TOP_UP = 5;
/** The newest visible posts that are kept for the map and for the feed offline. */
const KEPT = FEED_PAGE_MAX;
/** Bounds a refresh in a district that blocked authors have flooded. */
const MAX_PAGES = 8;
const PAGE_GROWTH = 4;
/** Only a whole read notices that an older post was removed. A longer list waits longer for one, so each costs the same per day. */
const WHOLE_READ_WAIT_PER_POST_MS = HOUR_MS / 2;

/** A district's saved posts. */
export type Sightings = Listing & { wholeReadAt: string };

type Sync = {
  saved: Sightings | undefined;
  readPage(paging: { limit: number; cursor?: string }): Promise<FeedPage>;
  isAllowed(post: Post): boolean;
  now: Date;
};

/** Puts the server's newest posts in place of the saved list's head. Null if unknown posts may lie between the two. */
export function joinNewest(newest: FeedPage, saved: Post[]): Post[] | null {
  if (!newest.nextCursor) return newest.posts;
  const seam = saved.findIndex(({ id }) => id === newest.posts.at(-1)?.id);
  return seam < 0 ? null : [...newest.posts, ...saved.slice(seam + 1)];
}

/** Hidden and blocked posts take no visible post's place. As many of them are kept too, so that Undo and Unblock work offline. */
function trim(posts: Post[], isAllowed: Sync['isAllowed']): Post[] {
  const firstExtra = posts.filter(isAllowed)[KEPT];
  const extraUnseen = new Set(posts.filter((post) => !isAllowed(post)).slice(KEPT));
  return posts.slice(0, firstExtra && posts.indexOf(firstExtra)).filter((post) => !extraUnseen.has(post));
}

/** Brings the saved list up to date, usually with one small request. */
export async function syncSightings({ saved, readPage, isAllowed, now }: Sync): Promise<Sightings> {
  const askedAt = now.toISOString();
  const isRecent = saved && Math.abs(now.getTime() - Date.parse(saved.wholeReadAt)) < saved.posts.length * WHOLE_READ_WAIT_PER_POST_MS;
  const known = isRecent ? saved : undefined;

  const posts: Post[] = [];
  let cursor: string | undefined;
  for (let page = 0; page < MAX_PAGES; page++) {
    const limit = known ? Math.min(TOP_UP * PAGE_GROWTH ** page, FEED_PAGE_MAX) : FEED_PAGE_MAX;
    const { posts: older, nextCursor } = await readPage({ limit, cursor });
    posts.push(...older);

    if (!nextCursor || posts.filter(isAllowed).length >= KEPT) break;
    const joined = known && joinNewest({ posts, nextCursor }, known.posts);
    if (joined) return { ...known, posts: trim(joined, isAllowed), askedAt };
    cursor = nextCursor;
  }
  return { posts: trim(posts, isAllowed), askedAt, wholeReadAt: askedAt };
}
