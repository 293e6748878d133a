import pLimit from 'p-limit';
import sharp from 'sharp';

import type { PhotoFiles, PhotoSize } from './photoFolder';
import { Refusal } from '../http/refusal';

const LONGEST_ACCEPTED_SIDE = 4096;
const LONGEST_SIDE: Record<PhotoSize, number> = { photo: 1280, thumbnail: 480 };
const LONGEST_QUEUE = 50;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// One photo at a time on one thread, and no cache: uploads then can't take the cores or the memory that the feed needs.
const inTurn = pLimit(1);
sharp.concurrency(1);
sharp.cache(false);

function refuseAsUnreadable(): never {
  throw new Refusal('invalid_photo', 'The photo must be a whole JPEG, in base64');
}

function shrink(jpeg: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(jpeg, { autoOrient: true })
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch(refuseAsUnreadable);
}

/** Draws the pixels afresh, upright, so that nothing else in the file (GPS tags, appended data) is kept. */
export async function reencodePhoto(base64: string): Promise<PhotoFiles> {
  // Waiting photos are held in memory. This is a failure and not a refusal, so the app tries again by itself.
  if (inTurn.pendingCount >= LONGEST_QUEUE) throw new Error('Too many photos are waiting to be encoded');

  return inTurn(async () => {
    const jpeg = Buffer.from(base64, 'base64');
    // sharp picks its decoder by the first bytes, and would take SVG and a dozen other formats.
    if (!JPEG_START.equals(jpeg.subarray(0, JPEG_START.length))) refuseAsUnreadable();

    const { width, height } = await sharp(jpeg, { limitInputPixels: false }).metadata().catch(refuseAsUnreadable);
    if (Math.max(width, height) > LONGEST_ACCEPTED_SIDE) {
      throw new Refusal('too_large', `A photo may be at most ${LONGEST_ACCEPTED_SIDE} × ${LONGEST_ACCEPTED_SIDE} pixels`);
    }

    const photo = await shrink(jpeg, 'photo');
    return { photo, thumbnail: await shrink(photo, 'thumbnail') };
  });
}
