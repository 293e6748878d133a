import { act, screen, userEvent, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { TodayScreen } from '@/features/today/TodayScreen';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { pinsTable } from '@/shared/storage/pins';
import { placesTable } from '@/shared/storage/places';
import { cellOf } from '@stillgrass/contract/point';
import { steadySnapshot } from '@test/support/fakes/weatherSource';
import { aPin } from '@test/support/pins';
import { aDevice, aPostIn } from '@test/support/posts';
import { renderApp } from '@test/support/renderApp';
import { createTestServices, HOME } from '@test/support/testServices';

const MONDAY = Date.parse('2027-03-22T09:00Z');

const score = (value) => new RegExp(`risk now: ${value} out of 100`);
const after = (elapsed) => jest.setSystemTime(MONDAY + elapsed);
const pass = (elapsed) => act(() => jest.advanceTimersByTimeAsync(elapsed));

let services;

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers({ now: MONDAY });
  services.weather.snapshot = steadySnapshot({ tempC: 28, rhPct: 40 });
});

afterEach(() => jest.useRealTimers());

test('with nothing saved and no server, Today says so, and trying again brings the score', async () => {
  services.weather.reachable = false;
  await renderApp({ services });
  expect(await screen.findByText('No weather yet – connect to estimate.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Feeling unwell/ })).toBeOnTheScreen();

  services.weather.reachable = true;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByRole('img', { name: score(50) })).toBeOnTheScreen();
});

test('the score follows the clock, and weather that grows old while the app is open is fetched again', async () => {
  await renderApp({ services });
  await screen.findByLabelText(score(50));

  after(2 * HOUR_MS);
  await pass(MINUTE_MS);
  expect(screen.getByLabelText(score(35))).toBeOnTheScreen();
  expect(services.weather.askedFor).toHaveLength(1);

  after(6 * HOUR_MS);
  services.weather.snapshot = steadySnapshot({ tempC: 28, rhPct: 64 });
  await pass(MINUTE_MS);
  expect(await screen.findByLabelText(score(80))).toBeOnTheScreen();
  expect(services.weather.askedFor).toHaveLength(2);
});

test('pulling down fetches the weather and the posts again', async () => {
  await renderApp({ services });
  await screen.findByLabelText(score(50));
  services.weather.snapshot = steadySnapshot({ tempC: 28, rhPct: 64 });
  await services.community.createPost(aPostIn({ district: 'accra-gh', cell: cellOf(HOME), mode: 'mosquito' }), aDevice());

  await act(() => within(screen.UNSAFE_getByType(TodayScreen)).UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByLabelText(score(83))).toBeOnTheScreen();
});

test('a refresh that hangs leaves the saved score in view, and soon adds the banner', async () => {
  const app = await renderApp({ services });
  await screen.findByLabelText(score(50));
  services.weather.fetchSnapshot = () => new Promise(() => {});

  after(3 * DAY_MS);
  await app.restart();
  expect(screen.getByLabelText(score(50))).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();

  expect(await screen.findByText('Last updated 3 days ago')).toBeOnTheScreen();
});

test('a missing hour has no score, but the week still shows', async () => {
  const { snapshot } = services.weather;
  snapshot.hourly = snapshot.hourly.filter(({ time }) => Date.parse(time) !== MONDAY);
  await renderApp({ services });

  expect(await screen.findByText('The forecast has no reading for this time.')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('7-day forecast')).getAllByText('Estimated')).toHaveLength(7);
});

test.each([
  [30, /has run out/],
  [-30, /Check its clock/],
])('with the clock %d days off, there is a reason in place of a score', async (days, reason) => {
  after(days * DAY_MS);
  await renderApp({ services });

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText('Estimated')).toBeNull();
});

test('a low tick score on a hot, dry day warns of Hyalomma', async () => {
  services.weather.snapshot = steadySnapshot({ tempC: 33, rhPct: 20 });
  await renderApp({ services, settings: { mode: 'tick', habitat: 'pasture' } });

  expect(await screen.findByLabelText(score(10))).toBeOnTheScreen();
  expect(screen.getByText(/Hyalomma among them, stay active/)).toBeOnTheScreen();
});

test('a place in another time zone has its own days, pins and posts', async () => {
  const kauai = { id: 'kauai', name: 'Kauai', lat: 22.05, lon: -159.5, habitat: 'forest', districtKey: 'lihue-us' };
  const { snapshot } = services.weather;
  services.weather.fetchSnapshot = async (point) => (point.lon < -100 ? { ...snapshot, ...point, timeZone: 'Pacific/Honolulu' } : snapshot);
  await services.community.createPost(aPostIn({ district: 'lihue-us', cell: cellOf(kauai), mode: 'mosquito' }), aDevice());
  await renderApp({ services, records: [put(placesTable, kauai), put(pinsTable, aPin({ lat: 22.051, lon: -159.5 }))] });
  await screen.findByRole('img', { name: score(50) });

  await userEvent.press(screen.getByRole('radio', { name: /Kauai/ }));

  expect(await screen.findByRole('img', { name: score(58) })).toBeOnTheScreen();
  expect(screen.getByText(/Local time: Sun.* 21 Mar.* 23:00/)).toBeOnTheScreen();
  expect(within(screen.getByLabelText('7-day forecast')).getAllByRole('button')[1]).toHaveTextContent(/^Mon/);
  expect(screen.getByText('1 water pin nearby')).toBeOnTheScreen();
  expect(screen.getByText('1 post in this district')).toBeOnTheScreen();
});
