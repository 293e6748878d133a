import { REPORTS_TO_HIDE } from '@stillgrass/contract/limits';

import type { ServerParts } from '../parts';
import { listReported } from './listReported';
import { deletePosts } from '../posts/deletePosts';
import { idSchema } from '../posts/inputs';

type Parts = Pick<ServerParts, 'db' | 'photos' | 'now'>;

/** Gives the text to print, or throws the reason why nothing was done. */
type Command = (parts: Parts) => Promise<string>;

const USAGE = `Usage: npm run moderate --workspace server -- <command>

  list                Reported posts that nobody has restored, and banned authors
  remove <post id>    Delete a post and its photo for good
  restore <post id>   Show a post again; reports no longer hide it
  ban <author id>     Hide an author's posts, and refuse their new posts and reports
  unban <author id>   Undo a ban`;

async function remove(parts: Parts, postId: string): Promise<string> {
  if ((await deletePosts(parts, (eb) => eb('id', '=', postId))) === 0) throw new Error(`There is no post ${postId}.`);
  return `Removed ${postId}.`;
}

async function restore({ db }: Parts, postId: string): Promise<string> {
  const { numUpdatedRows } = await db
    .updateTable('posts')
    .set({ hidden: false, restored: true })
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!numUpdatedRows) throw new Error(`There is no post ${postId}.`);
  return `Restored ${postId}.`;
}

function ban({ db, now }: Parts, authorId: string): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const post = await trx.selectFrom('posts').select('author_id').where('id', '=', authorId).executeTakeFirst();
    const { numUpdatedRows } = await trx.updateTable('posts').set({ hidden: true }).where('author_id', '=', authorId).executeTakeFirst();
    if (post && !numUpdatedRows) throw new Error(`${authorId} is a post. Its author is ${post.author_id}.`);
    await trx
      .insertInto('bans')
      .values({ author_id: authorId, banned_at: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return `Banned ${authorId}. Posts hidden: ${numUpdatedRows}.`;
  });
}

function unban({ db }: Parts, authorId: string): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx.deleteFrom('bans').where('author_id', '=', authorId).executeTakeFirst();
    if (!numDeletedRows) throw new Error(`${authorId} is not banned.`);
    const { numUpdatedRows } = await trx
      .updateTable('posts')
      .set({ hidden: false })
      .where('author_id', '=', authorId)
      .where((eb) => eb('restored', '=', true).or('report_count', '<', REPORTS_TO_HIDE))
      .executeTakeFirst();
    return `Unbanned ${authorId}. Posts shown again: ${numUpdatedRows}.`;
  });
}

const ACTIONS = new Map(Object.entries({ remove, restore, ban, unban }));

export function parseCommand([name = '', ...operands]: string[]): Command {
  if (name === 'list' && operands.length === 0) return listReported;

  const action = ACTIONS.get(name);
  if (!action || operands.length !== 1) throw new Error(USAGE);
  const { data: id } = idSchema.safeParse(operands[0]);
  if (!id) throw new Error(`"${operands[0]}" is not an id. Copy one from the list.`);
  return (parts) => action(parts, id);
}
