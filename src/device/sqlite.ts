import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/shared/services/sqlite';

let connection: SqliteConnection | undefined;

/**
 * Start-up runs again after a wipe and when Android rebuilds the activity. On Android a second handle shares the first one's
 * native connection, and closes with it when the first is garbage collected, so there is only ever one.
 */
export async function openDeviceSqlite(): Promise<SqliteConnection> {
  connection ??= await openDatabaseAsync('stillgrass.db');
  return connection;
}
