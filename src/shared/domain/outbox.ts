import type { NewPost, Post } from '@stillgrass/contract/posts';
import type { RefusalCode } from '@stillgrass/contract/refusal';

/** The wait before each retry. */
const BACKOFF_MS = [3_000, 10_000, 30_000];

export type Failure = RefusalCode | 'unreachable' | 'photo_lost';

/** What the user wrote, and where. Its photo is kept under the same id. */
export type PostContent = Omit<NewPost, 'photo'>;

/** One of the user's own posts. Until it is sent, it is also its own entry in the queue. */
export type OwnPost = PostContent & {
  writtenAt: string;
  syncState: 'pending' | 'sent' | 'failed';
  /** Saved before the first try, since a post can arrive without its reply coming back. */
  mayHaveArrived: boolean;
  failedTries: number;
  /** When the last try ended. */
  triedAt: string | null;
  failure: Failure | null;
  /** The server's copy, once it is sent. */
  published: Post | null;
};

/** Something that the server has yet to be told about the post with this id. It is tried until the server answers. */
export type Errand = { id: string; kind: 'report' | 'delete' };

const WAITING = { syncState: 'pending', failedTries: 0, triedAt: null, failure: null } as const;

export function queuePost(content: PostContent, now: Date): OwnPost {
  return { ...content, ...WAITING, writtenAt: now.toISOString(), mayHaveArrived: false, published: null };
}

export function requeuePost(post: OwnPost): OwnPost {
  return { ...post, ...WAITING };
}

export function markSent(post: OwnPost, published: Post, now: Date): OwnPost {
  return { ...post, syncState: 'sent', triedAt: now.toISOString(), failure: null, published };
}

/** Only an unreachable server is worth a retry. Any other failure would repeat itself. */
export function markFailedTry(post: OwnPost, failure: Failure, now: Date): OwnPost {
  const mayRetry = failure === 'unreachable' && post.failedTries < BACKOFF_MS.length;
  return { ...post, syncState: mayRetry ? 'pending' : 'failed', failedTries: post.failedTries + 1, triedAt: now.toISOString(), failure };
}

/** Zero when the post is due, and infinite when it waits for nothing. */
export function msUntilNextTry({ syncState, failedTries, triedAt }: OwnPost, now: Date): number {
  if (syncState !== 'pending') return Infinity;
  const backoff = BACKOFF_MS[failedTries - 1];
  if (!backoff || !triedAt) return 0;
  const waited = now.getTime() - Date.parse(triedAt);
  // A clock that was set back must not hold the post until it catches up.
  return waited < 0 ? 0 : Math.max(0, backoff - waited);
}

/** Names each field, so that nothing else of the record leaves the phone. */
export function toNewPost({ id, mode, caption, locale, districtKey, cell, lat, lon }: PostContent, photo: string): NewPost {
  return { id, mode, caption, locale, districtKey, cell, lat, lon, photo };
}

export function unsentOf(posts: OwnPost[]): OwnPost[] {
  return posts.filter((post) => post.syncState !== 'sent');
}

export function mayBeOnServer(posts: OwnPost[], errands: Errand[]): boolean {
  return posts.some((post) => post.mayHaveArrived) || errands.some((errand) => errand.kind === 'delete');
}
