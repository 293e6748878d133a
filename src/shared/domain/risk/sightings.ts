import { DAY_MS } from '@/shared/domain/calendar';
import { FEED_DAYS } from '@stillgrass/contract/limits';
import type { Mode } from '@stillgrass/contract/mode';

const COUNTED_DAYS: Record<Mode, number> = { mosquito: 7, tick: FEED_DAYS };

/** How many of a district's posts are recent enough to raise its score. */
export function countRecentSightings(posts: readonly { createdAt: string }[], mode: Mode, now: Date): number {
  const earliest = now.getTime() - COUNTED_DAYS[mode] * DAY_MS;
  return posts.filter(({ createdAt }) => Date.parse(createdAt) >= earliest).length;
}
