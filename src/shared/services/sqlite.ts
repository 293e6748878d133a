export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export type SqliteConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
};
