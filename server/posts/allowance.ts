import { sql, type Transaction } from 'kysely';

import type { Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import { addMs, DAY_MS, SECOND_MS } from '../time';

type Action = Tables['quotas']['action'];

const DAILY_QUOTA: Record<Action, number> = { post: 10, report: 30 };

/**
 * Counts one action against an author's day, which begins with their first action, or refuses it.
 * A refusal rolls the transaction back, so only what is stored is counted.
 */
export async function spendAllowance(trx: Transaction<Tables>, authorId: string, action: Action, at: Date): Promise<void> {
  const ban = await trx.selectFrom('bans').select('author_id').where('author_id', '=', authorId).executeTakeFirst();
  if (ban) throw new Refusal('banned', 'This device may no longer post or report');

  const quota = await trx
    .insertInto('quotas')
    .values({ author_id: authorId, action, used: 1, resets_at: addMs(at, DAY_MS) })
    .onConflict((conflict) =>
      conflict.columns(['author_id', 'action']).doUpdateSet({
        used: sql`case when quotas.resets_at > ${at} then quotas.used + 1 else 1 end`,
        resets_at: sql`case when quotas.resets_at > ${at} then least(quotas.resets_at, excluded.resets_at) else excluded.resets_at end`,
      }),
    )
    .returning(['used', 'resets_at'])
    .executeTakeFirstOrThrow();

  if (quota.used <= DAILY_QUOTA[action]) return;
  const retryAfterSeconds = Math.ceil((quota.resets_at.getTime() - at.getTime()) / SECOND_MS);
  throw new Refusal(`${action}_limit`, `A device may send ${DAILY_QUOTA[action]} ${action}s a day`, retryAfterSeconds);
}
