import { createHash } from 'node:crypto';

import type { Point } from '@stillgrass/contract/point';

export const PAST_DAYS = 14;
export const FORECAST_DAYS = 9;

/** A source of forecasts in the Open-Meteo format. */
export type ForecastUpstream = {
  /** Part of the cache key, so that a change of upstream never serves the former one's weather. */
  id: string;
  fetchForecast(point: Point, signal: AbortSignal): Promise<unknown>;
};

/** `unusable` concerns one place. The other two concern every place. */
export type UpstreamFault = 'unusable' | 'down' | 'rate_limited';

/** Its message is logged, so it never quotes the request or the reply, which hold a position. */
export class UpstreamError extends Error {
  constructor(
    readonly fault: UpstreamFault,
    message: string,
  ) {
    super(message);
  }
}

function faultOf(status: number): UpstreamFault {
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'down' : 'unusable';
}

export function createHttpUpstream(address: string): ForecastUpstream {
  return {
    // A hash, since the address may hold a key.
    id: createHash('sha256').update(address).digest('hex').slice(0, 16),

    async fetchForecast({ lat, lon }, signal) {
      const url = new URL(address);
      const query = {
        latitude: lat,
        longitude: lon,
        hourly: 'temperature_2m,relative_humidity_2m,wind_speed_10m,precipitation',
        past_days: PAST_DAYS,
        forecast_days: FORECAST_DAYS,
        timezone: 'auto',
      };
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));

      const fail = (fault: UpstreamFault, message: string) => (): never => {
        throw signal.aborted ? new UpstreamError('down', 'No answer within the time limit') : new UpstreamError(fault, message);
      };
      const response = await fetch(url, { signal }).catch(fail('down', 'No connection'));
      if (response.ok) return response.json().catch(fail('unusable', 'The reply is not JSON'));
      await response.body?.cancel();
      throw new UpstreamError(faultOf(response.status), `Status ${response.status}`);
    },
  };
}
