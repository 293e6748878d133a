import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import type { Settings } from '../settings';
import { createWeather } from './migrations/001-weather';
import { createPosts } from './migrations/002-posts';
import { createFeed } from './migrations/003-feed';
import { createRetractions } from './migrations/004-retractions';
import type { Database, Tables } from './tables';

const MIGRATIONS = { '001-weather': createWeather, '002-posts': createPosts, '003-feed': createFeed, '004-retractions': createRetractions };

/** Connects and applies pending migrations. Kysely's migrator holds a lock, so instances may start together. */
export async function openDatabase(settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_CONNECTIONS'>): Promise<Database> {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // A cut connection fails its own query and leaves the pool. With no listener, its error event would end the process too.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw explainDatabaseFailure(error);
}

export function explainDatabaseFailure(cause: unknown): Error {
  // A host name with several addresses fails with one error for each, and no message of its own.
  const first: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
  const reason = first instanceof Error ? first.message : String(first);
  return new Error(
    `Can't use PostgreSQL: ${reason}\nStart it, or set DATABASE_URL, as in postgresql://user:password@localhost:5432/postgres`,
    { cause },
  );
}
