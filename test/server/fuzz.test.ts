import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { REFUSAL_CODES } from '@stillgrass/contract/refusal';

import { blankPicture, newPost } from './support/client';
import { setUpSite } from './support/site';

const site = setUpSite();

const edgeCases = [
  '',
  '\0',
  '-0',
  '1e999',
  '1e-999',
  '900:1800',
  '-900:-1800',
  '-0:-0',
  '%',
  '__proto__',
  `99999999999999_${'0'.repeat(8)}-0000-0000-0000-${'0'.repeat(12)}`,
  '🦟'.repeat(60),
  'a'.repeat(3000),
];
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...edgeCases), fc.double().map(String));

async function expectNoFailure(input, send, lowestStatus = 200) {
  const server = await site.start({ ADDRESS_LIMIT: '100000' });
  await fc.assert(
    fc.asyncProperty(input, async (value) => {
      const { status, body } = await send(server, value);
      expect(status).toBeGreaterThanOrEqual(lowestStatus);
      expect(status).toBeLessThan(500);
      if (status >= 400) expect(REFUSAL_CODES).toContain(body.code);
    }),
    { seed: 9, numRuns: 150 },
  );
}

const expectRefusal = (input, send) => expectNoFailure(input, send, 400);

test('any value in any field of a post is stored or refused', async () => {
  const field = fc.constantFrom(...Object.keys(await newPost()));
  await expectNoFailure(fc.tuple(field, fc.oneof(text, fc.jsonValue(), fc.double())), (server, [name, value]) =>
    server.post({ lat: 1, lon: 1, [name]: value }),
  );
});

test('any body of any type is refused', async () => {
  const type = fc.constantFrom('application/json', 'text/plain', 'image/jpeg', ';');
  await expectRefusal(fc.tuple(fc.oneof(text, fc.json()), type), (server, [body, contentType]) =>
    server.call('POST', '/v1/posts', { device: randomUUID(), body, headers: { 'content-type': contentType } }),
  );
});

test('a JPEG with damaged bytes is stored or refused', async () => {
  const jpeg = await blankPicture().jpeg().toBuffer();
  await expectNoFailure(fc.array(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), { maxLength: 4 }), (server, damage) =>
    server.post({ photo: Object.assign(Buffer.from(jpeg), Object.fromEntries(damage)).toString('base64') }),
  );
});

test('any value in a feed query is answered or refused', async () => {
  const field = fc.constantFrom('district', 'cell', 'mode', 'cursor', 'limit');
  await expectNoFailure(fc.tuple(field, text), (server, [name, value]) => server.feed({ [name]: value }));
});

test('any instant in a tally query is answered or refused', async () => {
  const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  await expectNoFailure(fc.oneof(text, instant, fc.constant('9999-12-31T23:59:59Z')), (server, since) =>
    server.get(`/v1/posts/tally?${new URLSearchParams({ district: 'izmir-tr', cell: '384:271', mode: 'tick', since })}`),
  );
});

test('any position is answered or refused', async () => {
  const degrees = fc.oneof(text.map(encodeURIComponent), fc.double({ min: -180, max: 180 }));
  await expectNoFailure(fc.tuple(degrees, degrees), (server, [lat, lon]) => server.weather(lat, lon));
});

test('any text in the place of a post id is refused', async () => {
  const route = fc.constantFrom(['GET', '/photo.jpg'], ['POST', '/reports'], ['DELETE', '']);
  await expectRefusal(fc.tuple(route, text), (server, [[method, tail], id]) =>
    server.call(method, `/v1/posts/${id}${tail}`, { device: randomUUID() }),
  );
});
