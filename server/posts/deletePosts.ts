import type { ExpressionOrFactory, SqlBool } from 'kysely';

import type { Tables } from '../database/tables';
import type { ServerParts } from '../parts';

/** Deletes posts with their reports, then their files, and says how many there were. */
export async function deletePosts(
  { db, photos }: Pick<ServerParts, 'db' | 'photos'>,
  which: ExpressionOrFactory<Tables, 'posts', SqlBool>,
): Promise<number> {
  const deleted = await db.deleteFrom('posts').where(which).returning('photo_id').execute();
  await photos.remove(deleted.map((post) => post.photo_id));
  return deleted.length;
}
