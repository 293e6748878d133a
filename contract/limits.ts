export const CAPTION_MAX = 280;
export const FEED_DAYS = 30;
export const FEED_PAGE = 20;
export const FEED_PAGE_MAX = 200;
export const REPORTS_TO_HIDE = 3;

/** Length limits count code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}
