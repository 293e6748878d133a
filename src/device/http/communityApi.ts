import { z } from 'zod';

import type { CommunityApi } from '@/shared/services/communityApi';
import { FEED_PAGE } from '@stillgrass/contract/limits';
import { feedPageSchema, postSchema, tallySchema } from '@stillgrass/contract/posts';

import { callServer } from './callServer';

/** Long enough for the largest photo at 30 kbit/s. */
const UPLOAD_TIME_LIMIT_MS = 90_000;

const noContent = z.undefined();

export function createHttpCommunityApi(serverUrl: string): CommunityApi {
  return {
    listPosts({ district, cell, mode, cursor, limit = FEED_PAGE }, signal) {
      const query = new URLSearchParams({ district, cell, mode, limit: String(limit), ...(cursor && { cursor }) });
      return callServer(serverUrl, { path: `/v1/posts?${query}`, reply: feedPageSchema, signal });
    },
    tallyPosts({ district, cell, mode, since }) {
      const query = new URLSearchParams({ district, cell, mode, ...(since && { since }) });
      return callServer(serverUrl, { path: `/v1/posts/tally?${query}`, reply: tallySchema });
    },
    createPost: (body, caller) =>
      callServer(serverUrl, { ...caller, method: 'POST', path: '/v1/posts', body, reply: postSchema, timeLimitMs: UPLOAD_TIME_LIMIT_MS }),
    reportPost: (id, caller) => callServer(serverUrl, { ...caller, method: 'POST', path: `/v1/posts/${id}/reports`, reply: noContent }),
    deletePost: (id, caller) => callServer(serverUrl, { ...caller, method: 'DELETE', path: `/v1/posts/${id}`, reply: noContent }),
    deleteAllPosts: (caller) => callServer(serverUrl, { ...caller, method: 'DELETE', path: '/v1/posts', reply: noContent }),
  };
}
