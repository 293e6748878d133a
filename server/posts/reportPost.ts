import { REPORTS_TO_HIDE } from '@stillgrass/contract/limits';

import { spendAllowance } from './allowance';
import { expiryLine } from './rows';
import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';

export function reportPost(db: Database, postId: string, reporterId: string, at: Date): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const post = await trx
      .selectFrom('posts')
      .select(['author_id', 'report_count', 'hidden', 'restored'])
      .where('id', '=', postId)
      .where('created_at', '>', expiryLine(at))
      .forUpdate()
      .executeTakeFirst();
    if (!post) throw new Refusal('not_found', 'There is no such post');
    if (post.author_id === reporterId) return;

    const report = await trx
      .insertInto('reports')
      .values({ post_id: postId, reporter_id: reporterId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('post_id')
      .executeTakeFirst();
    if (!report) return;
    await spendAllowance(trx, reporterId, 'report', at);

    const reportCount = post.report_count + 1;
    const hidden = post.hidden || (reportCount >= REPORTS_TO_HIDE && !post.restored);
    await trx.updateTable('posts').set({ report_count: reportCount, hidden }).where('id', '=', postId).execute();
  });
}
