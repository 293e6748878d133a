import { districtKeyOf } from '@/shared/domain/district';

const TOKAT = { lat: 40.314, lon: 36.554 };

test.each([
  ['İzmir', 'TR', 'izmir-tr'],
  ['I\u0307zmir', 'TR', 'izmir-tr'],
  ['IZMIR', 'tr', 'izmir-tr'],
  ['  São  Paulo ', 'BR', 'são-paulo-br'],
  ["St. John's", 'CA', 'st-john-s-ca'],
  ['नई दिल्ली', 'IN', 'नई-दिल्ली-in'],
])('%s in %s has the key %s', (name, countryCode, key) => {
  expect(districtKeyOf(TOKAT, { name, countryCode })).toBe(key);
});

test.each([null, { name: ' - ', countryCode: 'TR' }, { name: 'x'.repeat(200), countryCode: 'TR' }])(
  'with no usable locality, the key is the grid cell',
  (locality) => {
    expect(districtKeyOf(TOKAT, locality)).toBe('grid:403:365');
  },
);

test('cells south and west of zero round down', () => {
  expect(districtKeyOf({ lat: -0.01, lon: -34.877 }, null)).toBe('grid:-1:-349');
});
