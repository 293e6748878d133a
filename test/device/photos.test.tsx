import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotos } from '@/device/photos';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));

function writeToCache(folderName, content) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, 'copy.jpg');
  file.write(content);
  return file.uri;
}

// A "picture" is its size as JSON, padded to the weight that a JPEG of that size and quality would have.
const imageOf = (picture) => ({
  ...picture,
  release() {},
  async saveAsync({ compress }) {
    const { width, height, bytesPerPixel } = picture;
    const content = JSON.stringify({ width, height }).padEnd(width * height * bytesPerPixel * compress);
    return { uri: writeToCache('ImageManipulator', content), base64: btoa(content) };
  },
});

const picked = (content) => ({ canceled: false, assets: [{ uri: writeToCache('ImagePicker', content), width: 0, height: 0 }] });
const aPicture = (width = 4000, height = 3000, bytesPerPixel = 0.01) => picked(JSON.stringify({ width, height, bytesPerPixel }));

beforeEach(async () => {
  await devicePhotos.clear();
  ImageManipulator.manipulate.mockImplementation((source) => {
    const render = async (size) => imageOf({ ...(typeof source === 'string' ? JSON.parse(new File(source).textSync()) : source), ...size });
    return { renderAsync: render, resize: (size) => ({ renderAsync: () => render(size) }), release() {} };
  });
});

it.each([
  ['shrinks a large photo to 1280 px', [3000, 4000, 0.1], { width: 960, height: 1280 }],
  ['never enlarges a small one', [480, 360, 0.1], { width: 480, height: 360 }],
  ['shrinks a busy one further, until it is under 250 KB', [4000, 3000, 0.6], { width: 960, height: 720 }],
])('%s', async (_, picture, size) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(aPicture(...picture));

  expect(await devicePhotos.pick('gallery', 'one')).toBe('kept');
  const kept = atob(await devicePhotos.read('one'));
  expect(JSON.parse(kept)).toEqual(size);
  expect(kept.length).toBeLessThanOrEqual(250_000);
});

it('keeps the photo among the documents, and leaves nothing in the cache', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(aPicture());
  await devicePhotos.pick('camera', 'one');

  expect(Paths.cache.list()).toEqual([]);
  expect(await devicePhotos.list()).toEqual(['one']);
});

it("calls a file unreadable if it can't be decoded, and still removes the picker's copy", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked('not a picture'));

  expect(await devicePhotos.pick('gallery', 'one')).toBe('unreadable');
  expect(Paths.cache.list()).toEqual([]);
  expect(await devicePhotos.read('one')).toBeNull();
});

it('tells a refused camera from a cancelled one', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotos.pick('camera', 'one')).toBe('camera_refused');
  expect(await devicePhotos.pick('camera', 'one')).toBe('cancelled');
});

it('recovers the photo that was being taken when Android ended the app', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(aPicture()).mockResolvedValueOnce({ code: 'ERR', message: 'Failed' });

  expect(await devicePhotos.recover('one')).toBe('kept');
  expect(await devicePhotos.recover('two')).toBe('cancelled');
  expect(await devicePhotos.list()).toEqual(['one']);
});

it('clears kept photos and the copies that a killed app left behind', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(aPicture());
  await devicePhotos.pick('gallery', 'one');
  aPicture();

  await devicePhotos.clear();
  expect(await devicePhotos.list()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});
