import { runInThisContext } from 'node:vm';

// Jest hands each test a copy of `process`, and only the real one sets the zone of `Date`.
const { env } = runInThisContext('process');

/** Runs the work on a phone in that time zone. */
export async function inTimeZone<Result>(timeZone: string, work: () => Result | Promise<Result>): Promise<Result> {
  const before = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  env.TZ = timeZone;
  try {
    return await work();
  } finally {
    env.TZ = before;
  }
}
