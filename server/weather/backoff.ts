import { addMs, MINUTE_MS, SECOND_MS, type Clock } from '../time';
import type { UpstreamFault } from './upstream';

const FIRST_WAIT_MS = 15 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
const FAILURES_THAT_MAKE_AN_OUTAGE = 3;

export function backoffMs(earlierFailures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** earlierFailures, LONGEST_WAIT_MS);
}

/** Stops this instance's calls for every place while the upstream is rate limited or down. */
export function createOutagePause(now: Clock) {
  let failuresInARow = 0;
  let pausesInARow = 0;
  let pausedUntil = new Date(0);
  const isOn = () => now() < pausedUntil;

  return {
    isOn,
    noteSuccess() {
      failuresInARow = 0;
      pausesInARow = 0;
    },
    noteFailure(fault: UpstreamFault) {
      // Calls that were already in flight when the pause began don't lengthen it.
      if (fault === 'unusable' || isOn()) return;
      failuresInARow += 1;
      if (fault === 'down' && failuresInARow < FAILURES_THAT_MAKE_AN_OUTAGE) return;
      pausedUntil = addMs(now(), backoffMs(pausesInARow));
      pausesInARow += 1;
    },
  };
}
