import { findStretches } from '@/shared/domain/risk/curve';
import { currentOutlook, weekOutlook } from '@/shared/domain/risk/outlook';
import { hourOfToday, riskInput } from '@test/support/riskInput';

const span = (from, to, score) => ({ from: hourOfToday(from), to: hourOfToday(to), score });
const hoursOf = (...scores) => scores.flatMap((score, hour) => (score === null ? [] : span(hour, hour + 1, score)));

test('the curve is 24 hours long and starts at the score on the gauge', () => {
  const { score, curve } = currentOutlook(riskInput({ at: hourOfToday(16.5) }));
  expect(score).toBe(60);
  expect(curve).toHaveLength(24);
  expect(curve[0]).toEqual(span(16, 17, 60));
});

test('a stretch takes in the hours that are close to its extreme', () => {
  expect(findStretches(hoursOf(50, 80, 90, 85, 40, 12, 10, 45))).toEqual({ worst: span(1, 4, 90), calmest: span(5, 7, 10) });
});

test('the longest of equal stretches is named, and none spans a missing hour', () => {
  expect(findStretches(hoursOf(100, 20, 100, 100, null, 100)).worst).toEqual(span(2, 4, 100));
});

test('steady hours, or none, have no stretches', () => {
  expect([findStretches(hoursOf(40, 44, 41)), findStretches([])]).toEqual([null, null]);
});

test('a day names its peak hour only when that is of a higher level and still to come', () => {
  const humidAt = (humid) => weekOutlook(riskInput({ hour: (hour) => ({ rhPct: hour === humid ? 64 : 40 }) })).map(({ peak }) => peak);
  expect(humidAt(24 + 19).slice(0, 3)).toEqual([null, span(43, 44, 96), null]);
  expect(humidAt(6)[0]).toBeNull();
});

test('of hours that tie for the peak, the one closest to midday is named', () => {
  const [, tomorrow] = weekOutlook(riskInput({ hour: (hour) => ({ rhPct: hour % 24 <= 9 ? 90 : 40 }) }));
  expect(tomorrow.peak).toEqual(span(24 + 9, 24 + 10, 100));
});

test.each([
  ['tick', 'pasture', 33, 'heat'],
  ['tick', 'urban', 27, 'heat'],
  ['tick', 'urban', 26.9, null],
  ['tick', 'forest', 27, null],
  ['tick', 'urban', 10, 'mildWinter'],
  ['tick', 'forest', 10, null],
  ['tick', 'forest', 0, 'mildWinter'],
  ['tick', 'forest', -0.1, null],
  ['mosquito', 'pasture', 37, null],
])('in %s mode, %s at %d °C has the caveat %s', (mode, habitat, tempC, caveat) => {
  expect(currentOutlook(riskInput({ mode, habitat, hour: () => ({ tempC }), day: () => ({ tMaxC: tempC }) })).caveat).toBe(caveat);
});

test('a day with no daily row takes its heat from the hours that it has', () => {
  expect(currentOutlook(riskInput({ mode: 'tick', habitat: 'urban', day: () => null })).caveat).toBe('heat');
});
