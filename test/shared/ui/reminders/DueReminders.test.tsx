import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/domain/calendar';
import { createFakeNotifier } from '@test/support/fakes/notifier';
import { steadySnapshot } from '@test/support/fakes/weatherSource';
import { controlForeground } from '@test/support/foreground';
import { renderApp } from '@test/support/renderApp';
import { createTestServices } from '@test/support/testServices';

const comeBackAfter = controlForeground();
const expectGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test('a new user in a wet week sees banners only for what falls due afterwards, until each is dismissed', async () => {
  const services = await createTestServices();
  services.weather.snapshot = steadySnapshot({ precipMm: 1 });
  const { notifier, restart } = await renderApp({ services });
  await waitFor(() => expect(notifier.scheduled.length).toBeGreaterThan(1));
  expect(screen.queryByText(/Weekly inspection|Check after rain/)).toBeNull();

  await comeBackAfter(2 * DAY_MS);
  fireEvent.press(await screen.findByRole('button', { name: 'Dismiss: Weekly inspection' }));
  await expectGone('Weekly inspection');

  await restart();
  await screen.findByText('Check after rain');
  expect(screen.queryByText('Weekly inspection')).toBeNull();

  await comeBackAfter(7 * DAY_MS);
  expect(await screen.findByText('Weekly inspection')).toBeOnTheScreen();
});

test.each([
  ['taken up', /^Allow notifications/, 'granted'],
  ['dismissed', 'Dismiss: Allow notifications', 'askable'],
])('the offer of notifications goes once it is %s', async (_how, name, permission) => {
  const notifier = createFakeNotifier({ permission: 'askable' });
  await renderApp({ services: { ...(await createTestServices()), notifier } });
  fireEvent.press(await screen.findByRole('button', { name }));

  await expectGone('Allow notifications');
  await waitFor(() => expect(notifier.permission).toBe(permission));
});
