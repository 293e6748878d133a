import { setTimeout as sleep } from 'node:timers/promises';
import { constants, gzipSync } from 'node:zlib';

import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';

import type { Point } from '@stillgrass/contract/point';

import { BoundedMap } from '../boundedMap';
import type { ServerParts } from '../parts';
import { addMs, SECOND_MS } from '../time';
import { backoffMs, createOutagePause } from './backoff';
import {
  claimCell,
  FRESH_MS,
  isSettled,
  MOST_CALLS_IN_FLIGHT,
  readCell,
  settleCell,
  type CallOutcome,
  type Cell,
  type CellKey,
} from './cache';
import { toSnapshot } from './toSnapshot';
import { UpstreamError } from './upstream';

const CELLS_KEPT = 2000;
const CLAIM_POLL_MS = 100;
const CLAIM_MARGIN_MS = 2 * SECOND_MS;

/** Gives a grid point's snapshot as gzipped JSON: a fresh one if it can, else the last one, else null. */
type Relay = (point: Point) => Promise<Buffer | null>;

export function createRelay({ db, upstream, now, settings }: ServerParts, log: FastifyBaseLogger): Relay {
  const timeLimitMs = settings.WEATHER_TIME_LIMIT_MS;
  const pause = createOutagePause(now);
  const inTurn = pLimit(MOST_CALLS_IN_FLIGHT);
  const refreshes = new Map<string, Promise<void>>();
  const recentCells = new BoundedMap<Cell>(CELLS_KEPT);

  async function callUpstream(point: Point, earlierFailures: number): Promise<CallOutcome> {
    try {
      const snapshot = toSnapshot(await upstream.fetchForecast(point, AbortSignal.timeout(timeLimitMs)), point, now());
      pause.noteSuccess();
      const gzipped = gzipSync(JSON.stringify(snapshot), { level: constants.Z_BEST_COMPRESSION });
      return { snapshot: gzipped, refresh_at: addMs(now(), FRESH_MS), failures: 0 };
    } catch (error) {
      log.warn({ err: error }, 'The forecast upstream failed');
      pause.noteFailure(error instanceof UpstreamError ? error.fault : 'down');
      return { refresh_at: addMs(now(), backoffMs(earlierFailures)), failures: earlierFailures + 1 };
    }
  }

  async function refresh(key: CellKey, point: Point, patience: AbortSignal): Promise<void> {
    while (!patience.aborted && !pause.isOn()) {
      const claim = await claimCell(db, key, now(), addMs(now(), timeLimitMs + CLAIM_MARGIN_MS));
      if (claim === 'settled') return;
      if (claim !== 'busy') return settleCell(db, key, await callUpstream(point, claim.failures));
      await sleep(CLAIM_POLL_MS);
    }
  }

  /** Simultaneous requests share one refresh. Its wait for a turn has the same time limit as the call. */
  function joinRefresh(key: CellKey, point: Point): Promise<void> {
    const shared =
      refreshes.get(key.cell) ?? inTurn(refresh, key, point, AbortSignal.timeout(timeLimitMs)).finally(() => refreshes.delete(key.cell));
    refreshes.set(key.cell, shared);
    return shared;
  }

  async function readThrough(key: CellKey, point: Point): Promise<Cell> {
    const stored = await readCell(db, key);
    if (isSettled(stored, now())) return stored;
    await joinRefresh(key, point);
    return readCell(db, key);
  }

  return async (point) => {
    const key = { upstream: upstream.id, cell: `${point.lat},${point.lon}` };
    // No instance changes a settled row, so the copy in memory is as good as the row.
    if (!isSettled(recentCells.get(key.cell), now())) recentCells.set(key.cell, await readThrough(key, point));
    return recentCells.get(key.cell)?.snapshot ?? null;
  };
}
