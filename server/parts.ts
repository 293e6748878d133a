import type { Database } from './database/tables';
import type { PhotoFolder } from './photos/photoFolder';
import type { Settings } from './settings';
import type { Clock } from './time';
import type { ForecastUpstream } from './weather/upstream';

/** Everything that the server is handed by its entry point. */
export type ServerParts = {
  settings: Omit<Settings, 'WEATHER_URL'>;
  db: Database;
  photos: PhotoFolder;
  upstream: ForecastUpstream;
  now: Clock;
  logStream: { write(line: string): void };
};
