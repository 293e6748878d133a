import { sql, type Updateable } from 'kysely';

import type { Database, Tables } from '../database/tables';
import { addMs, DAY_MS, HOUR_MS } from '../time';
import { FORECAST_DAYS } from './upstream';

export const FRESH_MS = HOUR_MS;
export const MOST_CALLS_IN_FLIGHT = 4;

export type CellKey = { upstream: string; cell: string };
export type Cell = Pick<Tables['weather_cells'], 'snapshot' | 'refresh_at'> | undefined;

/** `busy`: another call must end first. `settled`: another instance has just asked for this cell. */
type Claim = { failures: number } | 'busy' | 'settled';

export function readCell(db: Database, key: CellKey): Promise<Cell> {
  return db
    .selectFrom('weather_cells')
    .select(['snapshot', 'refresh_at'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

/** Whether the upstream is left alone for now. A wait far longer than we ever set was written by a wrong clock. */
export function isSettled(cell: Cell, at: Date): boolean {
  return cell !== undefined && cell.refresh_at > at && cell.refresh_at < addMs(at, 2 * FRESH_MS);
}

/** Claims the right to call the upstream for a cell. No connection is held during the call itself. */
export function claimCell(db: Database, key: CellKey, at: Date, until: Date): Promise<Claim> {
  return db.transaction().execute(async (trx) => {
    // Claims take turns, so that the count of calls in flight holds across instances.
    await sql`select pg_advisory_xact_lock(hashtext('weather claims'))`.execute(trx);
    const inFlight = await trx
      .selectFrom('weather_cells')
      .select('cell')
      .where('upstream', '=', key.upstream)
      .where('claimed_until', '>', at)
      .execute();
    if (inFlight.length >= MOST_CALLS_IN_FLIGHT || inFlight.some(({ cell }) => cell === key.cell)) return 'busy';
    if (isSettled(await readCell(trx, key), at)) return 'settled';

    return trx
      .insertInto('weather_cells')
      .values({ ...key, refresh_at: at, claimed_until: until })
      .onConflict((conflict) => conflict.columns(['upstream', 'cell']).doUpdateSet({ claimed_until: until }))
      .returning('failures')
      .executeTakeFirstOrThrow();
  });
}

export type CallOutcome = Pick<Updateable<Tables['weather_cells']>, 'snapshot' | 'refresh_at' | 'failures'>;

export async function settleCell(db: Database, key: CellKey, outcome: CallOutcome): Promise<void> {
  await db
    .updateTable('weather_cells')
    .set({ ...outcome, claimed_until: null })
    .where((eb) => eb.and(key))
    .execute();
}

/** Drops the snapshots whose forecast has run out. */
export async function dropSpentCells(db: Database, at: Date): Promise<void> {
  await db
    .deleteFrom('weather_cells')
    .where('refresh_at', '<', addMs(at, -FORECAST_DAYS * DAY_MS))
    .execute();
}
