import { openDatabaseAsync } from 'expo-sqlite';

import { openDeviceSqlite } from '@/device/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

test('a failed opening is tried again, and every start-up after it gets the same handle', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(openDeviceSqlite()).rejects.toThrow('disk I/O error');

  expect(await openDeviceSqlite()).toBe(await openDeviceSqlite());
});
