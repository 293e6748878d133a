import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { explainListenFailure } from '@stillgrass/server/http/listen';
import { stopRequested } from '@stillgrass/server/program';
import { readEnvironment, settingsSchema, wholeNumber } from '@stillgrass/server/settings';

import type { DevServer } from '../server/startDevServer';

export const ROOT = join(__dirname, '../..');

/** Each checkout has a database of its own, as it has its own photo folder and migrations. */
export const DEV_DATABASE = `stillgrass_dev_${createHash('sha256').update(ROOT).digest('hex').slice(0, 6)}`;

const portsSchema = z
  .object({ PORT: settingsSchema.shape.PORT, PREVIEW_PORT: wholeNumber(1, 65_535).default(8081) })
  .refine(({ PORT, PREVIEW_PORT }) => PORT !== PREVIEW_PORT, { path: ['PREVIEW_PORT'], error: 'must differ from PORT' });

async function checkFree(host: string, port: number, variable: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((cause) => Promise.reject(explainListenFailure(cause, port, variable)));
  await once(probe.close(), 'close');
}

/** Checks both before anything starts, so that a second launch leaves the first one's database alone. */
export async function readPorts(): Promise<z.infer<typeof portsSchema>> {
  const ports = readEnvironment(portsSchema, process.env);
  for (const [variable, port] of Object.entries(ports)) await checkFree('127.0.0.1', port, variable);
  // Expo listens on `localhost`, which may be the IPv6 address.
  await checkFree('localhost', ports.PREVIEW_PORT, 'PREVIEW_PORT');
  return ports;
}

type Expo = {
  project: string;
  port: number;
  flags: string[];
  env?: Record<string, string>;
  /** Gives Expo the terminal, for its QR code and its keys. */
  interactive: boolean;
  address: string;
};

/** Runs Expo's bundler beside the server until Ctrl-C or until Expo ends, then stops both. */
export async function runBeside(server: DevServer, { project, port, flags, env, interactive, address }: Expo): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', String(port), ...flags], {
    cwd: project,
    stdio: interactive ? 'inherit' : ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...env,
      // These three keep Expo from calling outside.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: server.url,
      EXPO_PUBLIC_SAMPLE_WEATHER: server.usesSampleWeather ? server.sampleWeather : undefined,
    },
  });
  expo.stdout?.pipe(process.stdout);
  const ended = once(expo, 'exit').finally(server.close);
  void stopRequested().then(() => expo.kill());

  const answers = () =>
    fetch(`http://localhost:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  const isRunning = () => expo.exitCode === null && expo.signalCode === null;
  while (isRunning() && !(await answers())) await sleep(250);
  if (isRunning()) {
    const weather = server.usesSampleWeather ? `sample "${server.sampleWeather}" (set SAMPLE_WEATHER or WEATHER_URL)` : 'from WEATHER_URL';
    console.log(`\nStillgrass is running. Ctrl-C stops it.\n\n  App      ${address}\n  Server   ${server.url}\n  Weather  ${weather}\n`);
  }

  await ended;
  if (expo.exitCode !== 0 && !expo.killed) throw new Error('Expo stopped by itself. Its last lines above say why.');
}
