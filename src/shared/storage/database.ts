import type { SqliteConnection } from '@/shared/services/sqlite';

import { MIGRATIONS } from './schema';
import type { Reader, Statement } from './table';

export type Database = Reader & {
  /** All of the statements take effect, or none. */
  write(statements: Statement[]): Promise<void>;
  /** Removes every table. Work that still holds this handle can write nothing afterwards. */
  destroy(): Promise<void>;
};

/** Applies the pending migrations, each in a transaction of its own. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const [stored] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = stored?.user_version ?? 0;
  for (const [index, sql] of MIGRATIONS.slice(applied).entries()) {
    await inTransaction(connection, () => connection.execAsync(`${sql};\nPRAGMA user_version = ${applied + index + 1}`));
  }

  // Callers share one connection, so they take turns: otherwise one's statement would land inside another's transaction.
  let lastTurn: Promise<unknown> = Promise.resolve();
  let destroyed = false;
  function takeTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work, work);
    lastTurn = turn;
    return turn;
  }

  return {
    read: (sql, params = []) => takeTurn(() => connection.getAllAsync(sql, params)),
    write: (statements) =>
      takeTurn(() =>
        inTransaction(connection, async () => {
          if (destroyed) throw new Error('The database was wiped');
          for (const { sql, params } of statements) await connection.runAsync(sql, params);
        }),
      ),
    destroy: () =>
      takeTurn(async () => {
        destroyed = true;
        await dropTables(connection);
      }),
  };
}

async function inTransaction(connection: SqliteConnection, work: () => Promise<void>) {
  await connection.execAsync('BEGIN');
  try {
    await work();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and the first error is the one worth reporting.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function dropTables(connection: SqliteConnection) {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
    [],
  );
  const drops = tables.map(({ name }) => `DROP TABLE "${name}";`).join('');
  await inTransaction(connection, () => connection.execAsync(`${drops} PRAGMA user_version = 0`));
  // Dropped rows stay in the file's free pages until it is rebuilt.
  await connection.execAsync('VACUUM');
}
