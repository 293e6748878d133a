import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

export const PHOTO_SIZES = ['photo', 'thumbnail'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

export type PhotoFolder = {
  pathOf(photoId: string, size: PhotoSize): string;
  /** Gives a new id on every call, so that two uploads of one post never write to the same file. */
  save(files: PhotoFiles): Promise<string>;
  read(photoId: string, size: PhotoSize): Promise<Buffer | null>;
  remove(photoIds: string[]): Promise<void>;
  /** The id of every photo that has a file, in batches. */
  list(): AsyncIterable<string[]>;
  wasWrittenSince(photoId: string, since: Date): Promise<boolean>;
};

const SHELF_NAME = /^[0-9a-f]{2}$/;
const FILE_NAME = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(?:photo|thumbnail)\.jpg$/;

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Files are spread over 256 shelves, sub-folders named by the start of the id, so that no folder grows huge. */
export async function openPhotoFolder(root: string): Promise<PhotoFolder> {
  try {
    await mkdir(root, { recursive: true });
    await access(root, constants.W_OK);
  } catch (cause) {
    throw new Error(`Can't write to ${resolve(root)}\nSet PHOTO_DIR to a folder that this user may write to.`, { cause });
  }

  const shelfOf = (photoId: string) => resolve(root, photoId.slice(0, 2));
  const pathOf = (photoId: string, size: PhotoSize) => join(shelfOf(photoId), `${photoId}.${size}.jpg`);

  return {
    pathOf,

    async save(files) {
      const photoId = randomUUID();
      await mkdir(shelfOf(photoId), { recursive: true });
      await Promise.all(PHOTO_SIZES.map((size) => writeFile(pathOf(photoId, size), files[size], { flush: true })));
      return photoId;
    },

    read: (photoId, size) => readFile(pathOf(photoId, size)).catch(nullIfMissing),

    async remove(photoIds) {
      await Promise.all(photoIds.flatMap((photoId) => PHOTO_SIZES.map((size) => rm(pathOf(photoId, size), { force: true }))));
    },

    async *list() {
      for (const shelf of (await readdir(root)).filter((name) => SHELF_NAME.test(name))) {
        const names = await readdir(join(root, shelf));
        yield [...new Set(names.flatMap((name) => FILE_NAME.exec(name)?.[1] ?? []))];
      }
    },

    async wasWrittenSince(photoId, since) {
      const files = await Promise.all(PHOTO_SIZES.map((size) => stat(pathOf(photoId, size)).catch(nullIfMissing)));
      return files.some((file) => file !== null && file.mtime > since);
    },
  };
}
