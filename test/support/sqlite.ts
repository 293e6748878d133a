import initSqlJs from 'sql.js';

import type { SqliteConnection } from '@/shared/services/sqlite';

/** Real SQLite in memory, behind the calls that the app makes of expo-sqlite. `file` is a database to start from. */
export async function openTestSqlite(file?: Uint8Array) {
  const database = new (await initSqlJs()).Database(file);

  const connection: SqliteConnection = {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    async getAllAsync(sql, params) {
      const [{ columns = [], values = [] } = {}] = database.exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
  };
  return { ...connection, exportFile: (): Uint8Array => database.export() };
}
