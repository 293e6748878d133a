import { createHash } from 'node:crypto';

export function hashAsUuid(text: string): string {
  const hash = createHash('sha256').update(text).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** The device id is the only proof of authorship, so only this one-way hash of it is stored or shown. */
export function authorIdOf(deviceId: string): string {
  return hashAsUuid(`stillgrass author ${deviceId.toLowerCase()}`);
}
