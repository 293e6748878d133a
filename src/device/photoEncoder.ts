import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_BYTES = 250_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Tried in order until the file is small enough. Grass and leaves compress badly, and even noise fits at the last step. */
const STEPS = [
  { longSide: 1280, compress: 0.75 },
  { longSide: 1280, compress: 0.55 },
  { longSide: 960, compress: 0.55 },
  { longSide: 560, compress: 0.5 },
];

async function render(source: string | ImageRef, size?: { width: number; height: number }): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

function fitWithin({ width, height }: ImageRef, longSide: number) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/**
 * Gives the picture as a base64 JPEG, or null if it can't be decoded. The manipulator turns it upright as it decodes and writes only
 * pixels, so no metadata survives. Sizes come from the decoded picture, since the picker's can be zero.
 */
export async function encodePhoto(uri: string): Promise<string | null> {
  const original = await render(uri).catch(() => null);
  if (!original) return null;

  try {
    for (const { longSide, compress } of STEPS) {
      const image = await render(original, fitWithin(original, longSide));
      const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true }).finally(() => image.release());
      if (base64 && base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_BYTES) return base64;
    }
    return null;
  } finally {
    original.release();
  }
}
