import { createHash } from 'node:crypto';

/** A one-way hash, shaped as a UUID. The device id is the only proof of authorship, so it is never stored or shown. */
export function authorIdOf(deviceId: string): string {
  const hash = createHash('sha256').update(`stillgrass author ${deviceId.toLowerCase()}`).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
