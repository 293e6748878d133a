import { queryOptions, useQueryClient, useSuspenseQuery, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '@/shared/storage/database';
import { useLocalData } from '@/shared/storage/localData';
import type { Statement, Table } from '@/shared/storage/table';

type Identified = { id: string };

/** A write to one table, and the same change made to the records in memory. */
export type Change = { table: string; statements: Statement[]; applyTo(items: Identified[]): Identified[] };

const recordsKey = (table: string) => ['records', table];

export function recordsQuery<Item extends Identified>(database: Database, table: Table<Item>) {
  // Every write goes through `writeRecords`, so what was read once never goes stale.
  return queryOptions({
    queryKey: recordsKey(table.name),
    queryFn: () => table.readAll(database),
    staleTime: 'static',
    structuralSharing: false,
  });
}

/** All of a table's records. One that has not changed keeps its identity. */
export function useRecords<Item extends Identified>(table: Table<Item>): Item[] {
  return useSuspenseQuery(recordsQuery(useLocalData().database, table)).data;
}

export function put<Item extends Identified>(table: Table<Item>, ...items: Item[]): Change {
  return {
    table: table.name,
    statements: items.map((item) => table.put(item)),
    applyTo: (stored) => [...new Map([...stored, ...items].map((item) => [item.id, item])).values()],
  };
}

export function remove<Item extends Identified>(table: Table<Item>, ...ids: string[]): Change {
  return {
    table: table.name,
    statements: ids.map((id) => ({ sql: `DELETE FROM ${table.name} WHERE id = ?`, params: [id] })),
    applyTo: (stored) => stored.filter(({ id }) => !ids.includes(id)),
  };
}

/** Saves all of the changes or none, and shows them only once they are saved. No table is read again. */
async function writeRecords(database: Database, queryClient: QueryClient, changes: Change[]): Promise<void> {
  await database.write(changes.flatMap(({ statements }) => statements));
  for (const { table, applyTo } of changes) {
    queryClient.setQueryData<Identified[]>(recordsKey(table), (items) => items && applyTo(items));
  }
}

export function useRecordWriter(): (...changes: Change[]) => Promise<void> {
  const { database } = useLocalData();
  const queryClient = useQueryClient();
  return useCallback((...changes) => writeRecords(database, queryClient, changes), [database, queryClient]);
}

/** The records as they are at this moment, for work that outlives a render. */
export function useRecordReader(): <Item extends Identified>(table: Table<Item>) => Promise<Item[]> {
  const { database } = useLocalData();
  const queryClient = useQueryClient();
  return useCallback((table) => queryClient.fetchQuery(recordsQuery(database, table)), [database, queryClient]);
}
