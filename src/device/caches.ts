import { Paths } from 'expo-file-system';

/** expo-asset's copies of our fonts, which iOS goes on reading. */
const BUNDLED_ASSET = 'ExponentAsset-';

/**
 * The WebView, the image loader and the HTTP client all keep their caches in this folder, and none offers a call that
 * clears its own on both platforms.
 */
export async function clearDeviceCaches(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    try {
      if (!entry.name.startsWith(BUNDLED_ASSET)) entry.delete();
    } catch (error) {
      // An entry that the system guards or is writing to must not spare the others.
      console.warn(error);
    }
  }
}
