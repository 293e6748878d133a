import fc from 'fast-check';

import { plotCurve, timeColumns } from '@/features/today/curveGeometry';
import { hourOfToday } from '@test/support/riskInput';

const frame = { width: 316, height: 116, isMirrored: false };
const hoursOf = (scores) =>
  scores.flatMap((score, hour) => (score === null ? [] : { from: hourOfToday(hour), to: hourOfToday(hour + 1), score }));

test('the line never overshoots its highest or lowest score', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 2, maxLength: 25 }), fc.boolean(), (scores, isMirrored) => {
      const { linePath } = plotCurve(hoursOf(scores), { ...frame, isMirrored });
      const drawn = [...linePath.matchAll(/[\d.-]+,([\d.-]+)/g)].map(([, y]) => 108 - Number(y));
      expect([Math.min(...drawn), Math.max(...drawn)]).toEqual([Math.min(...scores), Math.max(...scores)]);
    }),
    { seed: 3 },
  );
});

test('a missing hour breaks the line', () => {
  expect(plotCurve(hoursOf([0, 50, null, 50, 100]), frame).linePath).toBe('M8,108L83,58M233,58L308,8');
});

test('time runs from right to left when mirrored', () => {
  expect(plotCurve(hoursOf([0, 100]), { ...frame, isMirrored: true }).linePath).toBe('M308,108L8,8');
});

test('the time axis fills the width with columns, and labels those that have room', () => {
  expect(timeColumns(hoursOf(Array(16).fill(1)), 6)).toEqual([
    { from: hourOfToday(0), share: 0.4, isLabelled: true },
    { from: hourOfToday(6), share: 0.4, isLabelled: true },
    { from: hourOfToday(12), share: 0.2, isLabelled: false },
  ]);
});
