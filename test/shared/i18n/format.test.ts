import { t } from 'i18next';

import { createFormat } from '@/shared/i18n/format';
import { startI18n } from '@/shared/i18n/startI18n';
import { localeFiles } from '@test/support/folderContext';

beforeAll(() => startI18n(localeFiles, 'en'));

const formatFor = (conventions = {}) =>
  createFormat({ t, languageTag: 'en-GB', direction: 'ltr', units: 'metric', firstWeekday: 1, uses24HourClock: null, ...conventions });

test('wind and rain follow the temperature scale', () => {
  const readings = (format) => [format.temperature(25), format.wind(16.1), format.rain(12.7)];
  expect(readings(formatFor())).toEqual(['25 °C', '16 km/h', '12.7 mm']);
  expect(readings(formatFor({ units: 'imperial' }))).toEqual(['77 °F', '10 mph', '0.5 in']);
});

test('just under freezing does not read "-0"', () => {
  expect(formatFor().temperature(-0.2)).toBe('0 °C');
});

test('in right-to-left text, a signed figure and a temperature are isolated', () => {
  const format = formatFor({ direction: 'rtl' });
  expect([format.signed(12), format.signed(-3), format.temperature(25)]).toEqual([
    '\u2068+12\u2069',
    '\u2068−3\u2069',
    '\u206825 °C\u2069',
  ]);
});

test('dates and numbers follow the language and region, on the Gregorian calendar', () => {
  expect(formatFor().date('2027-01-07', 'full')).toBe('7 January 2027');
  expect(formatFor({ languageTag: 'en-US' }).date('2027-01-07', 'full')).toBe('January 7, 2027');
  expect(formatFor({ languageTag: 'ar-SA' }).date('2027-01-07', 'month')).toContain('يناير');
  expect(formatFor({ languageTag: 'de-DE' }).number(1234.5, 1)).toBe('1.234,5');
  expect(formatFor({ languageTag: 'tr-TR' }).weekday(0)).toBe('Pazar');
});

test("a time can be shown on a place's clock, in the phone's choice of 12 or 24 hours", () => {
  const at = new Date('2027-01-07T13:00:00Z');
  expect(formatFor().time(at, 'Asia/Kolkata')).toBe('18:30');
  expect(formatFor({ uses24HourClock: false }).time(at, 'Asia/Kolkata')).toMatch(/^6:30\spm$/);
});

test.each([
  [-5, 'just now'],
  [1, '1 minute ago'],
  [59, '59 minutes ago'],
  [180, '3 hours ago'],
  [3 * 24 * 60, '3 days ago'],
])('%i minutes back reads "%s"', (minutes, words) => {
  expect(formatFor().ago(new Date(0), new Date(minutes * 60_000))).toBe(words);
});
