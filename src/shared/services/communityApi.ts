import type { FeedPage, FeedRequest, NewPost, Post, Tally, TallyRequest } from '@stillgrass/contract/posts';

/** Who writes. Reads carry no identity. */
export type Caller = { deviceId: string; signal?: AbortSignal };

/** Each call fails with `UnreachableError` or `RefusedError`, and a repeated write counts once. */
export type CommunityApi = {
  listPosts(request: FeedRequest, signal?: AbortSignal): Promise<FeedPage>;
  tallyPosts(request: TallyRequest): Promise<Tally>;
  createPost(post: NewPost, caller: Caller): Promise<Post>;
  reportPost(id: string, caller: Caller): Promise<void>;
  deletePost(id: string, caller: Caller): Promise<void>;
  deleteAllPosts(caller: Caller): Promise<void>;
};
