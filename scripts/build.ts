import { spawnSync } from 'node:child_process';

import { z } from 'zod';

// Expo would bundle the app without the address, and the app would then fail at start.
if (!z.url({ protocol: /^https?$/ }).safeParse(process.env.EXPO_PUBLIC_API_URL).success) {
  console.error("The phone app needs its server's address built in.");
  console.error('Run: EXPO_PUBLIC_API_URL=https://your.server npm run build');
  process.exit(1);
}

// --clear, because Metro's cache would keep the last address. With source maps beside it, the bytecode holds no debug data.
const { status } = spawnSync('npx', ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--clear'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
process.exit(status ?? 1);
