import sharp from 'sharp';

const MAX_PHOTO_BYTES = 80_000;
const SIDES = [960, 800, 640, 480, 360];
const QUALITIES = [80, 65];

/** The largest upright JPEG of a picture that fits the limit, with no metadata. It is never cropped or enlarged. */
export async function shrink(original: Buffer) {
  for (const side of SIDES) {
    for (const quality of QUALITIES) {
      const { data, info } = await sharp(original)
        .autoOrient()
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality, mozjpeg: true })
        .toBuffer({ resolveWithObject: true });
      if (data.length <= MAX_PHOTO_BYTES) return { jpeg: data, width: info.width, height: info.height };
    }
  }
  throw new Error(`It does not fit in ${MAX_PHOTO_BYTES} bytes.`);
}
