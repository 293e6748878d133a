import type { SqlValue } from '@/shared/services/sqlite';

export type Statement = { sql: string; params: SqlValue[] };

export type Reader = { read<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> };

/** The statements for one kind of record. */
export type Table<Item extends { id: string }> = {
  name: string;
  readAll(database: Reader): Promise<Item[]>;
  /** Inserts the item, or replaces the one with its id. */
  put(item: Item): Statement;
};
