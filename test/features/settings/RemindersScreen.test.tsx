import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { bitesTable } from '@/shared/storage/bites';
import { pinsTable } from '@/shared/storage/pins';
import { aBite } from '@test/support/bites';
import { steadySnapshot } from '@test/support/fakes/weatherSource';
import { controlForeground } from '@test/support/foreground';
import { aPin } from '@test/support/pins';
import { renderApp } from '@test/support/renderApp';
import { createTestServices } from '@test/support/testServices';

const path = '/settings/reminders';
const comeBackAfter = controlForeground();
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('each toggle takes its reminders out of the schedule', async () => {
  const services = await createTestServices();
  services.weather.snapshot = steadySnapshot({ precipMm: 1 });
  const { notifier } = await renderApp({ path, services, records: [put(pinsTable, aPin())] });

  for (const [name, left] of [
    ['Weekly inspection', ['after_rain', 'larva']],
    ['Check after rain', ['larva']],
    ['Larva countdown', []],
  ]) {
    fireEvent(screen.getByRole('switch', { name }), 'valueChange', false);
    await waitFor(() => expect([...new Set(notifier.scheduled.map(({ subject }) => subject.type))]).toEqual(left));
  }
  expect(screen.getByText(/Nothing is planned/)).toBeOnTheScreen();
});

test('moving the weekly reminder to earlier today plans it for next week, and does not make it due', async () => {
  await renderApp({ path });
  await comeBackAfter(DAY_MS);
  await press('button', /^Day/);
  await press('radio', 'Friday');
  expect(await screen.findByText(/Fri 18 Jun.*9:00/)).toBeOnTheScreen();

  await press('button', 'Back');
  await screen.findByRole('tab', { name: 'Today' });
  await waitFor(() => expect(screen.queryByText('Weekly inspection')).not.toBeOnTheScreen());
});

test("a bite's thirty reminders are listed as one row", async () => {
  await renderApp({ path, records: [put(bitesTable, aBite())] });
  expect(screen.getAllByText('Daily check-in')).toHaveLength(1);
  expect(screen.getByText(/Daily until 10 Jul/)).toBeOnTheScreen();
});

test("once notifications are blocked, the screen leads to the phone's settings", async () => {
  const services = await createTestServices();
  services.notifier.permission = 'blocked';
  await renderApp({ path, services });
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(services.system.openSettings).toHaveBeenCalled();
});
