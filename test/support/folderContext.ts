import { readdirSync } from 'node:fs';
import path from 'node:path';

/** What Metro's `require.context` gives for a folder of the project. */
export function folderContext(folder: string, pattern: RegExp) {
  const resolve = (key: string) => path.resolve(folder, key);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => pattern.test(file));
  const keys = () => files.map((file) => `./${file.split(path.sep).join('/')}`);
  return Object.assign((key: string) => jest.requireActual(resolve(key)), { id: folder, resolve, keys });
}

export const localeFiles = folderContext('src/shared/i18n/locales', /\.json$/);
