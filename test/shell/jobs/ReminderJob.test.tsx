import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';

import { DAY_MS, MINUTE_MS } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { requestReminders } from '@/shared/state/reminderPrompt';
import { updateSettings } from '@/shared/state/settings';
import { bitesTable } from '@/shared/storage/bites';
import { outingsTable } from '@/shared/storage/outings';
import { pinsTable } from '@/shared/storage/pins';
import { aBite } from '@test/support/bites';
import { createFakeNotifier } from '@test/support/fakes/notifier';
import { steadySnapshot } from '@test/support/fakes/weatherSource';
import { controlForeground } from '@test/support/foreground';
import { aPin } from '@test/support/pins';
import { renderApp } from '@test/support/renderApp';
import { createTestServices } from '@test/support/testServices';
import { inTimeZone } from '@test/support/timeZone';

const comeBackAfter = controlForeground();
const phoneWith = async (options) => ({ ...(await createTestServices()), notifier: createFakeNotifier(options) });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const expectScheduled = (notifier, ids) => waitFor(() => expect(notifier.scheduled.map(({ id }) => id)).toEqual(ids));
const WITH_PIN = ['weekly', 'larva:2027-06-15', 'larva:2027-06-17'];

test('every type is scheduled, and none shows a name, a note or a health detail on a locked phone', async () => {
  const services = await createTestServices();
  services.weather.snapshot = steadySnapshot({ precipMm: 1 });
  const bite = aBite({ person: 'Ama', notes: 'private', symptomLog: [{ date: '2027-06-10', symptoms: ['fever'] }] });
  const outing = { id: 'outing', placeId: 'home', date: '2027-06-12' };
  const records = [put(pinsTable, aPin({ notes: 'private' })), put(bitesTable, bite), put(outingsTable, outing)];
  const { notifier } = await renderApp({ services, records });

  await waitFor(() => expect(new Set(notifier.scheduled.map(({ subject }) => subject.type)).size).toBe(5));
  expect(notifier.scheduled.flatMap(({ title, body }) => [title, body]).join()).not.toMatch(/Ama|private|knee|fever|bite|symptom/i);
});

test('an emptied schedule is filled again on coming back, but passing minutes leave the system alone', async () => {
  const { notifier } = await renderApp({ records: [put(pinsTable, aPin())] });
  await expectScheduled(notifier, WITH_PIN);
  notifier.scheduled = [];

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
  expect(notifier.scheduled).toEqual([]);

  await comeBackAfter(MINUTE_MS);
  await expectScheduled(notifier, WITH_PIN);
});

test('the schedule follows a clock that is moved a month ahead and back', async () => {
  const { notifier } = await renderApp({ records: [put(pinsTable, aPin())] });
  await comeBackAfter(30 * DAY_MS);
  await expectScheduled(notifier, ['weekly']);
  await comeBackAfter(-30 * DAY_MS);
  await expectScheduled(notifier, WITH_PIN);
});

test('after a flight, the weekly reminder is at 09:00 on the new clock', () =>
  inTimeZone('Pacific/Auckland', async () => {
    const { notifier } = await renderApp();
    await waitFor(() => expect(notifier.scheduled[0].fireAt).toBe('2027-06-11T21:00:00.000Z'));
    await inTimeZone('America/Los_Angeles', async () => {
      await comeBackAfter(MINUTE_MS);
      await waitFor(() => expect(notifier.scheduled[0].fireAt).toBe('2027-06-12T16:00:00.000Z'));
    });
  }));

test('a change of language rewords what is scheduled', async () => {
  const { notifier } = await renderApp();
  await expectScheduled(notifier, ['weekly']);
  i18next.addResource('de', 'translation', 'reminders.message.weekly.title', 'Wöchentlicher Rundgang');
  await act(() => i18next.changeLanguage('de'));
  await waitFor(() => expect(notifier.scheduled).toMatchObject([{ title: 'Wöchentlicher Rundgang' }]));
});

test('changes made while the system is slow wait their turn, and only the last is handed on', async () => {
  const services = await createTestServices();
  let finishFirst;
  const replaceAll = jest.spyOn(services.notifier, 'replaceAll').mockReturnValueOnce(new Promise((resolve) => (finishFirst = resolve)));
  await renderApp({ services });
  await waitFor(() => expect(replaceAll).toHaveBeenCalled());

  await act(() => updateSettings({ weeklyReminderDay: 1 }));
  await act(() => updateSettings({ weeklyReminderDay: 0 }));
  await act(async () => finishFirst());

  expect(replaceAll.mock.calls.map(([[weekly]]) => weekly.repeat.weekday)).toEqual([6, 0]);
});

test("a permission granted in the phone's settings takes effect on coming back", async () => {
  const { notifier } = await renderApp({ services: await phoneWith({ permission: 'blocked' }) });
  await comeBackAfter(MINUTE_MS);
  expect(notifier.scheduled).toEqual([]);
  notifier.permission = 'granted';
  await comeBackAfter(MINUTE_MS);
  await expectScheduled(notifier, ['weekly']);
});

test('the question comes with its reason when a reminder is first wanted, not at launch', async () => {
  const { notifier } = await renderApp({ services: await phoneWith({ permission: 'askable' }) });
  await screen.findByText('Allow notifications');
  expect(screen.queryByText('Get reminders on time')).toBeNull();

  act(requestReminders);
  await screen.findByText('Get reminders on time');
  expect(notifier.timesAsked).toBe(0);
  await press('Allow notifications');
  await expectScheduled(notifier, ['weekly']);
});

test('"Not now" is remembered, and keeps the system’s one question for later', async () => {
  const { notifier, restart } = await renderApp({ services: await phoneWith({ permission: 'askable' }) });
  act(requestReminders);
  await press('Not now');

  await restart();
  await screen.findByText('Allow notifications');
  await act(async () => requestReminders());
  expect(screen.queryByText('Get reminders on time')).toBeNull();
  expect(notifier.timesAsked).toBe(0);
});

test.each([
  [{ type: 'weekly' }, 'Shower soon'],
  [{ type: 'after_rain' }, 'Gutters'],
  [{ type: 'larva', refId: 'pin-1' }, 'Next reminder'],
  [{ type: 'larva' }, /Behind the shed/],
  [{ type: 'symptom', refId: 'bite-1' }, 'Fever'],
  [{ type: 'body_check', refId: 'outing' }, 'Body check'],
])('a tap on %j that starts the app opens what it is about', async (subject, text) => {
  const services = await createTestServices();
  services.notifier.tap(subject);
  const records = [put(pinsTable, aPin({ notes: 'Behind the shed' })), put(bitesTable, aBite())];
  await renderApp({ services, records, settings: { mode: 'tick' } });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
