import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findBundleFaults } from './bundles';
import { findPermissionFaults } from './permissions';

const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } });

const libraryManifests = run('npm', 'ls', '--all', '--parseable', '--omit=dev')
  .split('\n')
  .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .map((file) => readFileSync(file, 'utf8'));
const introspection: unknown = JSON.parse(run('npx', 'expo', 'config', '--type', 'introspect', '--json'));

const faults = [...findBundleFaults('dist'), ...findPermissionFaults(introspection, libraryManifests)];
console.log(faults.join('\n') || 'The phone bundles hold only what ships, and ask only for the intended permissions.');
process.exit(faults.length > 0 ? 1 : 0);
