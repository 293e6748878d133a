import { DISTRICT_REACH_CELLS, FEED_DAYS } from '@stillgrass/contract/limits';
import type { Mode } from '@stillgrass/contract/mode';
import { cellOf } from '@stillgrass/contract/point';
import type { FeedScope, Post } from '@stillgrass/contract/posts';

import { DAY_MS } from './calendar';
import type { OwnPost, PostContent } from './outbox';
import type { Place } from './place';

export type Moderation = { hiddenPostIds: string[]; blockedAuthors: { id: string }[] };

/** Posts from the server, newest first, and when they were asked for by the phone's clock. */
export type Listing = { posts: Post[]; askedAt: string };

export function feedScopeOf(place: Pick<Place, 'lat' | 'lon' | 'districtKey'>, mode: Mode): FeedScope {
  return { district: place.districtKey, cell: cellOf(place), mode };
}

export function belongsTo(scope: FeedScope, post: Pick<PostContent, 'mode' | 'districtKey' | 'cell'>): boolean {
  const reach = post.districtKey === scope.district ? DISTRICT_REACH_CELLS : 0;
  const centre = scope.cell.split(':');
  return post.mode === scope.mode && post.cell.split(':').every((line, axis) => Math.abs(Number(line) - Number(centre[axis])) <= reach);
}

export function isExpired(post: Post, now: Date): boolean {
  return now.getTime() - Date.parse(post.createdAt) > FEED_DAYS * DAY_MS;
}

export function allowedBy({ hiddenPostIds, blockedAuthors }: Moderation): (post: Post) => boolean {
  const hidden = new Set(hiddenPostIds);
  const blocked = new Set(blockedAuthors.map(({ id }) => id));
  return (post) => !post.hidden && !hidden.has(post.id) && !blocked.has(post.authorId);
}

/** Adds the user's posts that went up after the listing was asked for. One that it lacks otherwise was hidden by reports. */
export function withJustSent(listing: Listing | undefined, ownPosts: OwnPost[], scope: FeedScope): Post[] {
  const { posts = [], askedAt = '' } = listing ?? {};
  const justSent = ownPosts
    .filter((own) => own.triedAt && own.triedAt >= askedAt && belongsTo(scope, own) && !posts.some(({ id }) => id === own.id))
    .flatMap((own) => own.published ?? []);
  return [...justSent, ...posts].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
