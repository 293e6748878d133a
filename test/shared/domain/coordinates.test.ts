import fc from 'fast-check';

import { readCoordinates, writeCoordinates } from '@/shared/domain/coordinates';

const near = (lat, lon) => ({ point: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) } });

test.each([
  '48.137, 11.576',
  '48.137,11.576',
  '48.137 11.576',
  '48.137\t11.576\r\n',
  '48,137 11,576',
  '48,137, 11,576',
  '48,137,11,576',
  '48,137; 11,576',
  '48.137 / 11.576',
  '+48.137, +11.576',
  '(48.137, 11.576)',
  '"48.137, 11.576"',
  '"48,137","11,576"',
  '`48.137, 11.576`',
  '48.137, 11.576.',
  '  48. 137 ,\u00a011 .576 ',
  '48.137° N, 11.576° E',
  '48.137°, 11.576°',
  '48.137n 11.576e',
  '48.137N11.576E',
  'N48.137 E11.576',
  '11.576° E, 48.137° N',
  '48.137 N - 11.576 E',
  '48.137 north, 11.576 east',
  `48°08'13.2"N 11°34'33.6"E`,
  '48° 8′ 13.2″ N, 11° 34′ 33.6″ E',
  '48º 8’ 13,2” N 11º 34’ 33,6’’ E',
  `48°08'13.2" 11°34'33.6"`,
  '48 8 13.2 N 11 34 33.6 E',
  '48:08:13.2N 11:34:33.6E',
  'N 48° 08.220 E 011° 34.560',
  '48°08′13.2″ с. ш. 11°34′33.6″ в. д.',
  '北緯48度8分13.2秒 東経11度34分33.6秒',
  'Lat: 48.137, Long: 11.576',
  'Longitude 11.576 Latitude 48.137',
  '{"lat": 48.137, "lng": 11.576}',
  '٤٨٫١٣٧، ١١٫٥٧٦',
  '۴۸.۱۳۷ ۱۱.۵۷۶',
  '৪৮.১৩৭, ১১.৫৭৬',
  '४८.१३७, ११.५७६',
  '４８．１３７，　１１．５７６',
  '\u200f\u202a48.137\u202c,\u200e 11.576\u2069',
  'geo:48.137,11.576',
  'GEO:48.137,11.576,520;u=35',
  'geo:48.137,11.576?z=17',
  'geo:0,0?q=48.137,11.576(Marienplatz)',
  'https://www.google.com/maps/@48.137,11.576,15z',
  'https://www.google.com/maps/place/Marienplatz/@48.2,11.4,12z/data=!4m6!3d48.137!4d11.576',
  'Meet here: https://maps.google.com/?q=48.137%2C11.576',
  'https://maps.apple.com/?ll=48.137,11.576&q=Pin',
  'https://www.openstreetmap.org/#map=17/48.137/11.576',
  'https://www.openstreetmap.org/?mlat=48.137&mlon=11.576#map=12/48.2/11.4',
  'https://yandex.ru/maps/?ll=11.576%2C48.137&z=12',
  'https://yandex.ru/maps/?ll=11.4%2C48.2&whatshere%5Bpoint%5D=11.576%2C48.137',
  'https://www.google.com/maps/place/Rathaus/@48.2,11.4,12z/data=!4m14!3d48.3!4d11.7!3m5!3d48.137!4d11.576',
  'www.google.com/maps/@48.137,11.576,15z',
  'Latitud: 48.137, Longitud: 11.576',
])('%j is Munich', (text) => {
  expect(readCoordinates(text)).toEqual(near(48.137, 11.576));
});

test.each(['-0.5, -78.25', '−0.5 −78.25', '–0,5; – 78,25', '0.5° S, 78.25° W', `-0°30' -78°15'`, '0°30′ LS 78°15′ BB', 'geo:-0.5,-78.25'])(
  '%j is south and west',
  (text) => {
    expect(readCoordinates(text)).toEqual(near(-0.5, -78.25));
  },
);

test.each([
  ['48.137', 'oneNumber'],
  ['48,137', 'oneNumber'],
  [`48°08'13"N`, 'oneNumber'],
  ['48,13,11', 'commas'],
  ['48.137 - 11.576', 'dash'],
  ['48.137-11.576', 'dash'],
  ['48.137 N, 11.576 O', 'compass'],
  ['48.137 N, 11.576 S', 'compass'],
  ['-48.137 S, 11.576 E', 'compass'],
  ['48.137 S 11.576', 'compass'],
  ['48,137° K, 11,576° D', 'compass'],
  ['Enlem 48.137 Boylam 11.576', 'unreadable'],
  ['maps.app.goo.gl/AbC123', 'link'],
  [`48°61'N 11°34'E`, 'minutes'],
  ['139.69, 35.68', 'latitude'],
  ['35.68, 239.69', 'longitude'],
  ['48.137, 11.576, 520.5', 'unreadable'],
  ['https://maps.app.goo.gl/AbC123', 'link'],
  ['geo:0,0?q=Munich', 'link'],
  ['geo:48,137,11,576', 'link'],
])('%j is refused for its %s', (text, problem) => {
  expect(readCoordinates(text)).toEqual({ problem });
});

test('an oversized paste is refused whole', () => {
  expect(readCoordinates(`48.137, 11.576${' '.repeat(1_000_000)}`)).toEqual({ problem: 'tooLong' });
});

test.each(['', 'Munich', 'Essen', '10 Downing Street', '80331', '100-0001', '114 55', 'N1 9SE', 'Avenida 1° de Mayo, 2° piso', 'القاهرة'])(
  '%j is left to the geocoder',
  (text) => {
    expect(readCoordinates(text)).toBeNull();
  },
);

test('any point reads back as written, with a decimal point or a decimal comma', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const written = writeCoordinates({ lat, lon });
      expect(readCoordinates(written)).toEqual(near(lat, lon));
      expect(readCoordinates(written.replaceAll('.', ','))).toEqual(near(lat, lon));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('no text makes it throw or give a point off the globe', () => {
  const piece = fc.oneof(fc.nat(200).map(String), fc.constantFrom(...`.,; -−°'"NSEWO٣\u200f`, 'geo:', 'lat', 'lon', 'https://a/@'));
  const text = fc.oneof(fc.string({ unit: piece, maxLength: 9 }), fc.string({ unit: 'binary' }));
  const points = fc.sample(text, { seed: 2, numRuns: 10_000 }).flatMap((sample) => readCoordinates(sample)?.point ?? []);

  expect(points.length).toBeGreaterThan(10);
  expect(points.filter(({ lat, lon }) => !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180))).toEqual([]);
});
