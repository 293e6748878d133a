import { Directory, File, Paths } from 'expo-file-system';

import { clearDeviceCaches } from '@/device/caches';

test('every cache goes, even after one that the system guards, and the fonts stay', async () => {
  for (const name of ['Guarded', 'WebView', 'image_cache', 'http-cache']) {
    const folder = new Directory(Paths.cache, name);
    folder.create();
    new File(folder, 'entry').write('near home');
  }
  new File(Paths.cache, 'ExponentAsset-1.ttf').write('a font');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Operation not permitted');
  });

  await clearDeviceCaches();
  expect(
    Paths.cache
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['ExponentAsset-1.ttf', 'Guarded']);
});
