export const CAPTION_MAX = 280;
/** Towns of one name that lie more cells apart than this are different districts. */
export const DISTRICT_REACH_CELLS = 10;
export const FEED_DAYS = 30;
export const FEED_PAGE = 20;
export const FEED_PAGE_MAX = 200;
export const REPORTS_TO_HIDE = 3;
export const TALLY_POSTS_MAX = 1000;

/** Length limits count code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}
