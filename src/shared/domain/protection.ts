/** The share of a checklist that is done, from 0 to 100. */
export function protectionScore(done: number, total: number): number {
  return Math.round((100 * done) / total);
}
