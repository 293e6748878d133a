import sharp from 'sharp';

import { reencodePhoto } from '@stillgrass/server/photos/reencode';

import { base64Of, blankPicture, refusal } from '../support/client';
import { setUpSite } from '../support/site';

const site = setUpSite();

test('a photo is stored upright and smaller, with nothing but its pixels', async () => {
  const server = await site.start();
  const tags = { IFD0: { Artist: 'Private' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 25/1 0/1' } };
  const tagged = await blankPicture(3000, 2000).withExif(tags).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(tagged.includes('Private')).toBe(true);
  const { body: post } = await server.post({ photo: Buffer.concat([tagged, Buffer.from('Private')]).toString('base64') });

  for (const [path, width, height] of [
    [post.photoPath, 853, 1280],
    [post.thumbnailPath, 320, 480],
  ]) {
    const { body: jpeg, headers } = await server.get(path);
    const metadata = await sharp(jpeg).metadata();
    expect(headers['content-type']).toBe('image/jpeg');
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect(metadata.exif).toBeUndefined();
    expect(jpeg.includes('Private')).toBe(false);
  }
});

test('a small photo is not enlarged', async () => {
  const server = await site.start();
  const { body: jpeg } = await server.get((await server.post()).body.photoPath);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 48, height: 32 });
});

test.each([
  ['plain text', () => 'not a photo'],
  ['an SVG', () => btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a PNG', () => base64Of(blankPicture().png())],
  ['half a JPEG', async () => (await base64Of(blankPicture(1000, 1000).jpeg())).slice(0, 4000)],
])('%s is refused as a photo', async (_, makePhoto) => {
  expect(await (await site.start()).post({ photo: await makePhoto() })).toMatchObject(refusal(422, 'invalid_photo'));
  expect(await site.photoFiles()).toEqual([]);
});

test('a side of 4096 pixels is the limit', async () => {
  const server = await site.start();
  expect((await server.post({ photo: await base64Of(blankPicture(4096, 1).jpeg()) })).status).toBe(201);
  expect(await server.post({ photo: await base64Of(blankPicture(8, 4097).jpeg()) })).toMatchObject(refusal(413, 'too_large'));
});

test('a body over 2 MB is refused', async () => {
  expect(await (await site.start()).post({ photo: 'A'.repeat(2 * 1024 * 1024) })).toMatchObject(refusal(413, 'too_large'));
});

test('at most fifty photos wait in memory for their turn', async () => {
  const photo = await base64Of(blankPicture().jpeg());
  const results = await Promise.allSettled(Array.from({ length: 60 }, () => reencodePhoto(photo)));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(50);
});
