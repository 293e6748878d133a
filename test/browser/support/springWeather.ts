import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { DAY_MS } from '@/shared/domain/calendar';
import { sampleForecast } from '@dev/server/sampleWeather';

import { test as flow } from './flow';

function springForecast(query: URLSearchParams) {
  const forecast = sampleForecast('warm', { lat: Number(query.get('latitude')), lon: Number(query.get('longitude')) }, new Date());
  const { time } = forecast.hourly;
  const turnsHumid = Date.now() + forecast.utc_offset_seconds * 1000 + 2.5 * DAY_MS;
  const hourly = {
    time,
    temperature_2m: time.map(() => 20),
    relative_humidity_2m: time.map((label) => (Date.parse(`${label}Z`) < turnsHumid ? 51 : 68)),
    wind_speed_10m: time.map(() => 5),
    precipitation: time.map(() => 0),
  };
  return { ...forecast, hourly };
}

/** A flow whose server relays 20 °C at 51% humidity, and at 68% from two and a half days on: tick scores of 60 and 80 before habitat. */
export const springTest = flow.extend({
  async serverEnv({ serverEnv }, provide) {
    const upstream = createServer((request, response) => {
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(springForecast(new URLSearchParams(request.url.split('?')[1]))));
    });
    await once(upstream.listen(0, '127.0.0.1'), 'listening');
    await provide({ ...serverEnv, WEATHER_URL: `http://127.0.0.1:${(upstream.address() as AddressInfo).port}/forecast` });
    upstream.close();
  },
});
