import { addDays, HOUR_MS } from '@/shared/domain/calendar';
import type { RiskInput } from '@/shared/domain/risk/estimate';
import type { WeatherDay, WeatherHour } from '@stillgrass/contract/weather';

export const TODAY = '2027-03-21';

/** So many hours into today. On the equator at the equinox, the sun rises just after 6:00 and sets just after 18:00. */
export const hourOfToday = (hour: number) => new Date(Date.parse(TODAY) + hour * HOUR_MS);

type Options = Partial<RiskInput> & {
  /** Changes the row so many hours into today. Null leaves it out. */
  hour?: (hour: number) => Partial<WeatherHour> | null;
  day?: (day: number) => Partial<WeatherDay> | null;
};

/** 9:00 at 0° 0°, in still, dry weather of 28 °C and 40%: a mosquito score of 50 with no other factor. */
export function riskInput({ hour = () => ({}), day = () => ({}), ...rest }: Options = {}): RiskInput {
  const range = (from: number, to: number) => Array.from({ length: to - from }, (_, index) => from + index);
  const hourly = range(-96, 9 * 24)
    .filter((index) => hour(index))
    .map((index) => ({ time: hourOfToday(index).toISOString(), tempC: 28, rhPct: 40, windKmh: 0, precipMm: 0, ...hour(index) }));
  const daily = range(-20, 9)
    .filter((index) => day(index))
    .map((index) => ({ date: addDays(TODAY, index), tMaxC: 25, tMinC: 20, precipSumMm: 0, ...day(index) }));
  const weather = { fetchedAt: hourOfToday(0).toISOString(), lat: 0, lon: 0, timeZone: 'UTC', hourly, daily };
  return { mode: 'mosquito', weather, at: hourOfToday(9), habitat: 'suburban', nearbyPins: 0, districtPosts: 0, ...rest };
}
