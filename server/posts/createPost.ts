import { sql } from 'kysely';

import { postPointOf, type Post } from '@stillgrass/contract/posts';
import { isProfane } from '@stillgrass/contract/profanity/isProfane';

import type { Database } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { spendAllowance } from './allowance';
import type { Upload } from './inputs';
import { refuseIfRetracted, type Uploader } from './retractions';
import { POST_JSON } from './rows';
import { reencodePhoto } from '../photos/reencode';

const asPost = sql.raw<Post>(POST_JSON).as('post');

/** Files are written before the row, so a crash can leave a stray file for the sweep but never a post without its photo. */
export async function createPost(parts: ServerParts, uploader: Uploader, upload: Upload): Promise<{ post: Post; isNew: boolean }> {
  const { db, photos, now } = parts;
  const stored = await db.selectFrom('posts').select(asPost).where('id', '=', upload.id).executeTakeFirst();
  if (stored?.post.authorId === uploader.authorId) return { post: stored.post, isNew: false };
  if (stored) throw new Refusal('id_taken', 'Another device has used this id');
  if (isProfane(upload.caption, upload.locale)) throw new Refusal('profane_caption', 'Please rephrase.');

  const photoId = await photos.save(await reencodePhoto(upload.photo));
  const inserted = await insertPost(db, uploader, upload, photoId, now()).catch(async (error: unknown) => {
    // After any other failure the commit may have gone through, so the files stay until the sweep knows.
    if (error instanceof Refusal) await photos.remove([photoId]);
    throw error;
  });
  if (inserted) return { post: inserted, isNew: true };

  // A simultaneous request with this id got there first, which makes this one a repeat.
  await photos.remove([photoId]);
  return createPost(parts, uploader, upload);
}

function insertPost(db: Database, uploader: Uploader, upload: Upload, photoId: string, at: Date): Promise<Post | undefined> {
  const { id, mode, caption, districtKey, cell, lat, lon } = upload;
  return db.transaction().execute(async (trx) => {
    await refuseIfRetracted(trx, uploader, id);
    const inserted = await trx
      .insertInto('posts')
      .values({
        id,
        author_id: uploader.authorId,
        mode,
        caption,
        photo_id: photoId,
        district_key: districtKey,
        cell_row: cell.row,
        cell_column: cell.column,
        created_at: at,
        ...(lat !== null && lon !== null && postPointOf({ lat, lon })),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning(asPost)
      .executeTakeFirst();
    if (inserted) await spendAllowance(trx, uploader.authorId, 'post', at);
    return inserted?.post;
  });
}
