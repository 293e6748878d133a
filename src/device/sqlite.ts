import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/shared/services/sqlite';

export function openDeviceSqlite(): Promise<SqliteConnection> {
  return openDatabaseAsync('stillgrass.db');
}
