import { DeviceEventEmitter } from 'react-native';

import { deviceNotifier } from '@/device/notifier';

// The library's own JavaScript runs here. Only its native halves are replaced, after their Kotlin and Swift sources.
const mockSystem = { scheduled: new Map(), alarms: new Set(), channels: new Map(), delivered: [], permission: {}, lastTap: null };
const mockPresent = jest.fn();

jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  getAllScheduledNotificationsAsync: async () => [...mockSystem.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockSystem.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockSystem.scheduled.clear(),
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now()) throw new Error('time interval must be greater than 0');
    mockSystem.scheduled.set(identifier, { identifier, content, trigger });
    mockSystem.alarms.add(identifier);
  },
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () => (mockSystem.channels.size > 0 ? { status: 'granted' } : mockSystem.permission),
}));
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({
  setNotificationChannelAsync: async (id, { name }) => mockSystem.channels.set(id, name),
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissAllNotificationsAsync: async () => mockSystem.delivered.splice(0),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener() {},
  removeListeners() {},
  getLastNotificationResponse: () => mockSystem.lastTap,
  clearLastNotificationResponse: () => (mockSystem.lastTap = null),
}));
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => ({
  addListener() {},
  removeListeners() {},
  handleNotificationAsync: async (_id, behaviour) => mockPresent(behaviour),
}));

const fromNow = (ms) => new Date(Date.now() + ms).toISOString();
const larva = { id: 'larva:1', title: 'Water', body: 'Empty it', subject: { type: 'larva', refId: 'pin' }, fireAt: fromNow(3_600_000) };
const tapOn = (data) => ({ notification: { request: { content: { dataString: JSON.stringify(data) } } } });
const scheduledIds = () => [...mockSystem.scheduled.keys()];

beforeEach(() => {
  mockSystem.scheduled.clear();
  mockSystem.channels.clear();
});

test.each([
  ['an iPhone that has not asked', { status: 'undetermined', canAskAgain: true }, 'askable'],
  ['Android 13 that has not asked', { status: 'denied', canAskAgain: true }, 'askable'],
  ['a final refusal', { status: 'denied', canAskAgain: false }, 'blocked'],
  ['a yes', { status: 'granted', canAskAgain: true }, 'granted'],
])('the permission of %s is read rightly', async (_name, permission, expected) => {
  mockSystem.permission = permission;
  expect(await deviceNotifier.getPermission()).toBe(expected);
});

test('the channel exists before the question is asked', async () => {
  mockSystem.permission = { status: 'denied', canAskAgain: true };
  expect(await deviceNotifier.requestPermission('Hatırlatıcılar')).toBe('granted');
  expect([...mockSystem.channels.values()]).toEqual(['Hatırlatıcılar']);
});

test("a weekly reminder on Sunday repeats on the system's day 1", async () => {
  await deviceNotifier.replaceAll([{ ...larva, id: 'weekly', repeat: { weekday: 0, hour: 0 } }], 'Reminders');
  expect(mockSystem.scheduled.get('weekly').trigger).toEqual({ type: 'weekly', channelId: 'reminders', weekday: 1, hour: 0, minute: 0 });
});

test('replacing the schedule removes what is no longer wanted', async () => {
  await deviceNotifier.replaceAll([larva, { ...larva, id: 'larva:2' }], 'Reminders');
  await deviceNotifier.replaceAll([larva], 'Reminders');
  expect(scheduledIds()).toEqual(['larva:1']);
  expect(mockSystem.scheduled.get('larva:1')).toMatchObject({
    content: { data: larva.subject },
    trigger: { timestamp: Date.parse(larva.fireAt) },
  });
});

test('an alarm that a force stop dropped is set again, though the system still lists it', async () => {
  await deviceNotifier.replaceAll([larva], 'Reminders');
  mockSystem.alarms.clear();
  await deviceNotifier.replaceAll([larva], 'Reminders');
  expect([...mockSystem.alarms]).toEqual(['larva:1']);
});

test('one whose time has just come does not stop the rest', async () => {
  await deviceNotifier.replaceAll([{ ...larva, id: 'late', fireAt: fromNow(0) }, larva], 'Reminders');
  expect(scheduledIds()).toEqual(['larva:1']);
});

test('cancelling all also clears those already delivered', async () => {
  await deviceNotifier.replaceAll([larva], 'Reminders');
  mockSystem.delivered.push('weekly');
  await deviceNotifier.cancelAll();
  expect([...scheduledIds(), ...mockSystem.delivered]).toEqual([]);
});

test('a notification shows while the app is open', async () => {
  DeviceEventEmitter.emit('onHandleNotification', { id: 'weekly', ...tapOn({}) });
  await new Promise(setImmediate);
  expect(mockPresent).toHaveBeenCalledWith(expect.objectContaining({ shouldShowBanner: true }));
});

test('the tap that started the app is reported once', () => {
  mockSystem.lastTap = tapOn(larva.subject);
  const listener = jest.fn();
  deviceNotifier.onTap(listener)();
  deviceNotifier.onTap(listener)();
  expect(listener.mock.calls).toEqual([[larva.subject]]);
});

test('later taps are reported, unless they are about something unknown', () => {
  const listener = jest.fn();
  const stop = deviceNotifier.onTap(listener);
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn({ type: 'advert' }));
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', tapOn({ type: 'weekly' }));
  stop();
  expect(listener.mock.calls).toEqual([[{ type: 'weekly' }]]);
});
