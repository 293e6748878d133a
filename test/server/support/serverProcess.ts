import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { settingsSchema } from '@stillgrass/server/settings';

import { clientOf } from './client';

const unsetSettings = Object.fromEntries(
  [...Object.keys(settingsSchema.shape), 'SAMPLE_WEATHER', 'PREVIEW_PORT'].map((name) => [name, '']),
);

/** Runs one of our programs with these settings, and with none from the shell. */
export function spawnProgram(script, env, args = []) {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: join(__dirname, '../../..'),
    env: { ...process.env, ...unsetSettings, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) child[stream].on('data', (text) => (output[stream] += text));
  return { child, output, ended: once(child, 'close').then(([exitCode]) => ({ exitCode, ...output })) };
}

/** A server in a process of its own, on a free loopback port. */
export async function spawnServer(env, script = 'server/main.ts') {
  const { child, output, ended } = spawnProgram(script, { PORT: '0', ...env });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(output.stdout) ?? [];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(stderr)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { ...clientOf(url), pid: child.pid, stop };
}
