import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';

import { GENUS_NAMES } from '@/features/guide/genera';
import { startCommonsStandIn } from '@test/support/commonsStandIn';

import { bundlePhotos } from '../../scripts/guide-photos/bundlePhotos';
import { readList } from '../../scripts/guide-photos/readList';

const picture = (width, height, sigma = 0) =>
  sharp({ create: { width, height, channels: 3, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma } } }).jpeg();
const onCommons = (commonsFile, genus = 'aedes') => ({ genus, species: 'Aedes albopictus', commonsFile });

const files = {};
let commons, root, folder, listPath;

async function bundle(list) {
  await writeFile(listPath, JSON.stringify(list));
  return bundlePhotos({ listPath, folder, apiUrl: commons.apiUrl });
}
const written = (name) => readFile(join(folder, name), 'utf8');

beforeEach(async () => {
  files['Tiger.jpg'] = { bytes: await picture(60, 40).toBuffer(), Artist: 'Ana', LicenseShortName: 'CC0' };
  commons = await startCommonsStandIn(files);
  root = await mkdtemp(join(tmpdir(), 'guide-photos-'));
  folder = join(root, 'guide');
  listPath = join(root, 'list.json');
});

afterEach(async () => {
  commons.close();
  await rm(root, { recursive: true });
});

test('the command bundles a large photo within 80 KB, credited as Commons states it', async () => {
  files['Tiger & co (1).jpg'] = {
    bytes: await picture(1280, 960, 60).toBuffer(),
    Artist: '<ul><li><a href="//example.org" title="User:Ana">Ana O&#039;Neil</a></li>\n<li>Bo&nbsp;&amp; Ren&#xE9;</li></ul>',
    LicenseShortName: 'CC BY-SA 4.0',
  };
  await writeFile(listPath, JSON.stringify([onCommons('Tiger & co (1).jpg')]));
  const flags = ['--list', listPath, '--out', folder, '--api', commons.apiUrl];
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/guide-photos/index.ts', ...flags]);

  const jpeg = await readFile(join(folder, 'aedes-1.jpg'));
  const { width, height } = await sharp(jpeg).metadata();
  expect(jpeg.length).toBeLessThanOrEqual(80_000);
  expect(width / height).toBeCloseTo(4 / 3);
  expect(await written('CREDITS.md')).toContain("aedes-1.jpg, Aedes albopictus: Ana O'Neil Bo & René, CC BY-SA 4.0");
  expect(await written('photos.generated.ts')).toMatch(new RegExp(`require\\('./aedes-1.jpg'\\).*René.*"width":${width}`));
});

test.each(['Public domain', 'CC0', 'CC BY 2.5', 'CC BY-SA 3.0 de'])('a photo under "%s" is taken', async (licence) => {
  files['Tiger.jpg'].LicenseShortName = licence;
  await bundle([onCommons('Tiger.jpg')]);
  expect(await written('CREDITS.md')).toContain(`Ana, ${licence}`);
});

test.each(['CC BY-NC 4.0', 'CC BY-NC-SA 2.0', 'CC BY-ND 4.0', 'GFDL 1.2', 'Not public domain', ''])(
  'a photo under "%s" is refused without being downloaded',
  async (licence) => {
    files['Tiger.jpg'].LicenseShortName = licence;
    await expect(bundle([onCommons('Tiger.jpg')])).rejects.toThrow(`Tiger.jpg: Its licence, "${licence}", is not`);
    expect(commons.downloads).toEqual([]);
  },
);

test('the wording that an author asks for replaces their name', async () => {
  files['Tiger.jpg'].Attribution = 'Ana / Insect Archive';
  await bundle([onCommons('Tiger.jpg')]);
  expect(await written('CREDITS.md')).toContain('Ana / Insect Archive, CC0');
});

test('a local file is bundled upright, without metadata, under its stated credit', async () => {
  await picture(60, 40).withMetadata({ orientation: 6 }).toFile(join(root, 'tick.jpg'));
  const local = { genus: 'ixodes', species: 'Ixodes scapularis', localFile: 'tick.jpg' };
  await expect(bundle([local])).rejects.toThrow('all of localFile, author, licence and pageUrl');

  await bundle([{ ...local, author: 'CDC', licence: 'Public domain', pageUrl: 'https://example.org/1669' }]);
  const { width, height, exif } = await sharp(join(folder, 'ixodes-1.jpg')).metadata();
  expect([width, height, exif]).toEqual([40, 60, undefined]);
  expect(await written('CREDITS.md')).toContain('CDC, Public domain, <https://example.org/1669>');
});

test('a run with problems names each one and keeps the photos of the last run', async () => {
  await bundle([onCommons('Tiger.jpg', 'culex')]);
  files['Busy.jpg'] = { ...files['Tiger.jpg'], status: 429 };
  files['Anonymous.jpg'] = { ...files['Tiger.jpg'], Artist: '<span></span>' };

  await expect(bundle(['Tiger.jpg', 'Gone.jpg', 'Busy.jpg', 'Anonymous.jpg'].map((name) => onCommons(name)))).rejects.toThrow(
    'Gone.jpg: Commons has no such file.\nBusy.jpg: Commons answered 429.\nAnonymous.jpg: It names no author to credit.',
  );
  expect(await readdir(folder)).toEqual(['CREDITS.md', 'culex-1.jpg', 'photos.generated.ts']);
});

test('a photo taken off the list leaves the folder, and other files stay', async () => {
  await bundle([onCommons('Tiger.jpg'), onCommons('Tiger.jpg')]);
  await writeFile(join(folder, 'holiday-1.jpg'), '');
  await bundle([onCommons('Tiger.jpg')]);
  expect(await readdir(folder)).toEqual(['CREDITS.md', 'aedes-1.jpg', 'holiday-1.jpg', 'photos.generated.ts']);
});

test('our own list has a photo for every genus', async () => {
  const list = await readList('scripts/guide-photos/list.json');
  expect(new Set(list.map(({ genus }) => genus))).toEqual(new Set(Object.keys(GENUS_NAMES)));
});
