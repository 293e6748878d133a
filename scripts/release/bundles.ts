import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const NEVER_SHIPS = /^\/?(dev|test|bench|server)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** What is wrong with the exported bundles, read from their source maps. */
export function findBundleFaults(exportDir: string): string[] {
  return ['ios', 'android'].flatMap((platform) => {
    const folder = path.join(exportDir, '_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => sourceMapSchema.parse(JSON.parse(readFileSync(path.join(folder, file), 'utf8'))).sources);

    // If paths were written another way, the search below would find nothing and pass.
    if (!sources.some((source) => /^\/?src\/shell\/createApp\.tsx$/.test(source)))
      return [`The ${platform} source map does not list the app`];
    return sources.filter((source) => NEVER_SHIPS.test(source)).map((source) => `The ${platform} bundle holds ${source}`);
  });
}
