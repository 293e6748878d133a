import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleFaults } from '../../scripts/release/bundles';
import { findPermissionFaults } from '../../scripts/release/permissions';

test('a stand-in in a phone bundle is a fault, and so is a source map that names nothing of ours', () => {
  const exportDir = mkdtempSync(path.join(tmpdir(), 'stillgrass-export-'));
  const sources = { ios: ['/src/shell/createApp.tsx', '/node_modules/a/test/b.js', '/dev/standIns/geocoder.ts'], android: [] };
  for (const platform of ['ios', 'android']) {
    const folder = path.join(exportDir, '_expo/static/js', platform);
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, 'index.hbc.map'), JSON.stringify({ sources: sources[platform] }));
  }

  expect(findBundleFaults(exportDir)).toEqual([
    'The ios bundle holds /dev/standIns/geocoder.ts',
    'The android source map does not list the app',
  ]);
  rmSync(exportDir, { recursive: true });
});

test('a permission too many, a permission too few and Android backup are each a fault, and a blocked permission is not', () => {
  const manifest = {
    'uses-permission': [{ $: { 'android:name': 'android.permission.SYSTEM_ALERT_WINDOW', 'tools:node': 'remove' } }],
    application: [{ $: { 'android:allowBackup': 'true' } }],
  };
  const modResults = {
    android: { manifest: { manifest } },
    ios: { infoPlist: { UIBackgroundModes: ['audio'] }, entitlements: { 'aps-environment': 'development' } },
  };
  const faults = findPermissionFaults({ _internal: { modResults } }, [
    '<uses-permission\n android:name="android.permission.READ_CONTACTS" />',
  ]);

  expect(faults.filter((fault) => !fault.includes('is missing'))).toEqual([
    'android.permission.READ_CONTACTS is asked for but not intended',
    'UIBackgroundModes is asked for but not intended',
    'aps-environment is asked for but not intended',
    'Android backup is on',
  ]);
  expect(faults).toContain('NSMicrophoneUsageDescription is missing, and needed for Listen');
});
