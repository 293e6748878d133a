import { MINUTE_MS } from '@/shared/domain/calendar';
import { markFailedTry, markSent, msUntilNextTry, toNewPost, type Errand, type OwnPost } from '@/shared/domain/outbox';
import { put, remove, type Change } from '@/shared/queries/records';
import type { Caller, CommunityApi } from '@/shared/services/communityApi';
import { RefusedError } from '@/shared/services/errors';
import type { Photos } from '@/shared/services/photos';
import { authorTable } from '@/shared/storage/author';
import { errandsTable } from '@/shared/storage/errands';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import type { Table } from '@/shared/storage/table';
import type { RefusalCode } from '@stillgrass/contract/refusal';

/** The wait before work that has no backoff of its own is tried again. */
export const REST_MS = MINUTE_MS;

const PASSING_REFUSALS: RefusalCode[] = ['report_limit', 'address_limit'];

export type Outbox = {
  community: CommunityApi;
  photos: Photos;
  caller: Caller;
  read<Item extends { id: string }>(table: Table<Item>): Promise<Item[]>;
  write(...changes: Change[]): Promise<void>;
  isOnline(): boolean;
  /** Android can rebuild the app in mid-upload. A new worker then has the queue, and what this one knows of it is out of date. */
  isReplaced(): boolean;
  now(): Date;
  onGiveUp(): void;
};

const mayWork = ({ caller, isOnline, isReplaced }: Outbox) => isOnline() && !isReplaced() && !caller.signal?.aborted;

/**
 * Does all that is due, and gives the milliseconds until more is. It keeps nothing in memory, so the app may be killed between any
 * two steps. Run one at a time: a post's deletion must not overtake its upload.
 */
export async function workOutbox(outbox: Outbox): Promise<number> {
  const { read, now } = outbox;
  const findDue = async () => (await read(ownPostsTable)).find((post) => msUntilNextTry(post, now()) === 0);

  for (let post = await findDue(); post && mayWork(outbox); post = await findDue()) await send(post, outbox);
  for (const errand of await read(errandsTable)) if (mayWork(outbox)) await runErrand(errand, outbox);

  const errandWaits = (await read(errandsTable)).map(() => REST_MS);
  const postWaits = (await read(ownPostsTable)).map((post) => msUntilNextTry(post, now()));
  return mayWork(outbox) ? Math.min(...errandWaits, ...postWaits) : Infinity;
}

async function send(queued: OwnPost, outbox: Outbox) {
  const { read, write, photos, caller, onGiveUp } = outbox;
  const post = { ...queued, mayHaveArrived: true };
  if (!queued.mayHaveArrived) await write(put(ownPostsTable, post), put(authorTable, { id: caller.deviceId }));

  const outcome = await upload(post, outbox);
  const wasDiscarded = !(await read(ownPostsTable)).some(({ id }) => id === post.id);
  if (wasDiscarded || outbox.isReplaced()) return;

  await write(put(ownPostsTable, outcome));
  if (outcome.syncState === 'sent') await photos.remove(post.id);
  if (outcome.syncState === 'failed') onGiveUp();
}

async function upload(post: OwnPost, outbox: Outbox): Promise<OwnPost> {
  const { community, photos, caller, now } = outbox;
  const photo = await photos.read(post.id).catch(() => null);
  if (!photo) return markFailedTry(post, 'photo_lost', now());

  try {
    return markSent(post, await community.createPost(toNewPost(post, photo), caller), now());
  } catch (error) {
    if (error instanceof RefusedError) return markFailedTry(post, error.code, now());
    // A try that lost its signal, or that we stopped, uses up no retry.
    return mayWork(outbox) ? markFailedTry(post, 'unreachable', now()) : post;
  }
}

async function runErrand({ id, kind }: Errand, { community, caller, write }: Outbox) {
  try {
    await (kind === 'report' ? community.reportPost(id, caller) : community.deletePost(id, caller));
  } catch (error) {
    const isFinal = error instanceof RefusedError && !PASSING_REFUSALS.includes(error.code);
    if (!isFinal) return;
  }
  // A send that began in the instant of a discard has written the post's row back.
  await write(remove(errandsTable, id), ...(kind === 'delete' ? [remove(ownPostsTable, id)] : []));
}
