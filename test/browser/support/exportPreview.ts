import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIR = path.resolve('dev/dist');

/** Builds the preview as for a release. With no server address built in, it talks to whichever server serves it. */
export function exportPreview(project = 'dev') {
  const unset = { EXPO_PUBLIC_API_URL: undefined, EXPO_PUBLIC_SAMPLE_WEATHER: undefined };
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: project,
    env: { ...process.env, ...unset, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
