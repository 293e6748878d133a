import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIR = 'src/shared/i18n/locales';

function flatten(prefix: string, value: unknown): [string, string][] {
  return typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(`${prefix}.${key}`, inner));
}

/** Every string of a language, by its full key. */
export function readCatalog(locale: string): Record<string, string> {
  const folder = path.join(LOCALES_DIR, locale);
  const read = (file: string) => JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
  return Object.fromEntries(readdirSync(folder).flatMap((file) => flatten(path.basename(file, '.json'), read(file))));
}
