import type { WeatherSource } from '@/shared/services/weatherSource';
import { weatherSnapshotSchema } from '@stillgrass/contract/weather';

import { callServer } from './callServer';

export function createHttpWeatherSource(serverUrl: string): WeatherSource {
  return {
    fetchSnapshot: ({ lat, lon }) => callServer(serverUrl, { path: `/v1/weather?lat=${lat}&lon=${lon}`, reply: weatherSnapshotSchema }),
  };
}
