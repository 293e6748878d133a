import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';

import { Client, escapeIdentifier } from 'pg';

import { explainDatabaseFailure } from '@stillgrass/server/database/openDatabase';

/** Where Linux packages and Homebrew put the socket. Over it, PostgreSQL lets a local user in without a password. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function localServerUrl(): string {
  const port = process.env.PGPORT || '5432';
  const user = process.env.PGUSER || userInfo().username;
  const host = process.env.PGHOST || SOCKET_FOLDERS.find((folder) => existsSync(join(folder, `.s.PGSQL.${port}`))) || 'localhost';
  return `postgresql:///postgres?${new URLSearchParams({ host, port, user })}`;
}

const serverUrl = () => process.env.DATABASE_URL || localServerUrl();

async function onServer(work: (client: Client) => Promise<unknown>): Promise<void> {
  try {
    const client = new Client({ connectionString: serverUrl(), connectionTimeoutMillis: 10_000 });
    await client
      .connect()
      .then(() => work(client))
      .finally(() => client.end());
  } catch (cause) {
    throw explainDatabaseFailure(cause);
  }
}

export function photoDirOf(databaseName: string): string {
  return join(__dirname, '../../.data/photos', databaseName);
}

/** Creates the database unless it exists, beside DATABASE_URL's or on the local server, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    // The lock, which ends with the connection, makes two callers take turns.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
  const url = new URL(serverUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Removes the database and its photos. */
export async function dropDatabase(name: string): Promise<void> {
  await onServer((client) => client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`));
  await rm(photoDirOf(name), { recursive: true, force: true });
}
