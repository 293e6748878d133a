import { randomUUID } from 'node:crypto';

import { belongsTo, isExpired } from '@/shared/domain/sightings';
import type { CommunityApi } from '@/shared/services/communityApi';
import { RefusedError, UnreachableError } from '@/shared/services/errors';
import { FEED_PAGE, FEED_PAGE_MAX, REPORTS_TO_HIDE } from '@stillgrass/contract/limits';
import { newPostSchema, postPointOf, tallyOf, type FeedScope, type Post } from '@stillgrass/contract/posts';
import { isProfane } from '@stillgrass/contract/profanity/isProfane';
import type { RefusalCode } from '@stillgrass/contract/refusal';

type Row = { post: Post; cell: string; deviceId: string; reporters: Set<string>; serial: number };

type Trouble = { unreachable?: boolean; delayMs?: number; refusal?: RefusalCode; losesReply?: boolean };

/** Keeps posts in an array. `setTrouble` makes it fail, be slow, refuse or lose its replies, until it is called with nothing. */
export function createMemoryCommunityApi(now = () => new Date()) {
  let rows: Row[] = [];
  let serial = 0;
  let trouble: Trouble = {};
  const authorIds: Record<string, string> = {};

  async function answer<Reply>(signal: AbortSignal | undefined, work: () => Reply): Promise<Reply> {
    const { delayMs, unreachable, refusal, losesReply } = trouble;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (unreachable || signal?.aborted) throw new UnreachableError('No connection');
    if (refusal) throw new RefusedError(refusal);
    const reply = work();
    if (losesReply) throw new UnreachableError('The reply was lost');
    return reply;
  }

  const rowOf = (id: string) => rows.find(({ post }) => post.id === id);
  const shownIn = (scope: FeedScope) =>
    rows.filter(({ post, cell }) => belongsTo(scope, { ...post, cell }) && !post.hidden && !isExpired(post, now()));

  const api: CommunityApi = {
    listPosts: ({ cursor, limit = FEED_PAGE, ...scope }, signal) =>
      answer(signal, () => {
        if (limit > FEED_PAGE_MAX) throw new RefusedError('invalid_input');
        const matches = shownIn(scope).filter((row) => !cursor || row.serial < Number(cursor));
        const nextCursor = matches.length > limit ? String(matches[limit - 1].serial) : null;
        return { posts: matches.slice(0, limit).map(({ post }) => post), nextCursor };
      }),

    tallyPosts: ({ since = '', ...scope }) =>
      answer(undefined, () => tallyOf(shownIn(scope).flatMap(({ post }) => (post.createdAt >= since ? post : [])))),

    createPost: (input, { deviceId, signal }) =>
      answer(signal, () => {
        const { id, mode, caption, locale, districtKey, cell, lat, lon } = input;
        if (!newPostSchema.safeParse(input).success) throw new RefusedError('invalid_input');
        const stored = rowOf(id);
        if (stored?.deviceId === deviceId) return stored.post;
        if (stored) throw new RefusedError('id_taken');
        if (isProfane(caption, locale)) throw new RefusedError('profane_caption');

        const post: Post = {
          id,
          authorId: (authorIds[deviceId] ??= randomUUID()),
          mode,
          caption,
          photoPath: `/photos/${id}.jpg`,
          thumbnailPath: `/thumbnails/${id}.jpg`,
          ...(lat === null || lon === null ? { lat: null, lon: null } : postPointOf({ lat, lon })),
          districtKey,
          createdAt: now().toISOString(),
          reportCount: 0,
          hidden: false,
        };
        rows.unshift({ post, cell, deviceId, reporters: new Set(), serial: ++serial });
        return post;
      }),

    reportPost: (id, { deviceId, signal }) =>
      answer(signal, () => {
        const row = rowOf(id);
        if (!row) throw new RefusedError('not_found');
        if (deviceId !== row.deviceId) row.reporters.add(deviceId);
        row.post = { ...row.post, reportCount: row.reporters.size, hidden: row.reporters.size >= REPORTS_TO_HIDE };
      }),

    deletePost: (id, { deviceId, signal }) =>
      answer(signal, () => {
        if (rowOf(id)?.deviceId !== deviceId) throw new RefusedError('not_found');
        rows = rows.filter(({ post }) => post.id !== id);
      }),

    deleteAllPosts: ({ deviceId, signal }) =>
      answer(signal, () => {
        rows = rows.filter((row) => row.deviceId !== deviceId);
      }),
  };

  return {
    ...api,
    /** Every post, hidden ones too, newest first. */
    stored: () => rows.map(({ post }) => post),
    setTrouble(next: Trouble = {}) {
      trouble = next;
    },
  };
}
