import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { deviceMicrophone } from '@/device/microphone';

// Follows expo-audio's AudioStream.swift and AudioStream.kt. It has no recorder, so a service that reached for one would throw.
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  AudioModule: { AudioStream: jest.fn() },
}));

function listen() {
  const listeners = new Map();
  const stream = {
    isStreaming: false,
    addListener(event, listener) {
      listeners.set(event, listener);
      return { remove: () => listeners.delete(event) };
    },
    start: () =>
      new Promise((finishStart, failStart) => Object.assign(stream, { finishStart, failStart })).then(() => (stream.isStreaming = true)),
    stop: () => (stream.isStreaming = false),
    release: jest.fn(),
    capture: (values, sampleRate = 16_000, channels = 1) =>
      listeners.get('audioStreamBuffer')?.({ data: Float32Array.from(values).buffer, sampleRate, channels, timestamp: 0 }),
  };
  AudioModule.AudioStream.mockReturnValue(stream);

  const heard = [];
  const controller = new AbortController();
  const started = deviceMicrophone.listen(({ samples, sampleRate }) => heard.push([[...samples], sampleRate]), controller.signal);
  return { stream, heard, controller, started };
}

test('checking the permission shows no prompt, and asking does', async () => {
  expect(await deviceMicrophone.isAllowed()).toBe(false);
  expect(getRecordingPermissionsAsync).toHaveBeenCalled();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
  expect(await deviceMicrophone.askPermission()).toBe(true);
});

test('it asks for mono at 16 kHz, and passes on one channel at the rate that the phone really delivers', async () => {
  const { stream, heard, started } = listen();
  stream.finishStart();
  await started;
  stream.capture([0.5, -0.25]);
  stream.capture([0.5, 0.25, -1, -1], 48_000, 2);

  expect(AudioModule.AudioStream).toHaveBeenLastCalledWith({ sampleRate: 16_000, channels: 1, encoding: 'float32' });
  expect(heard).toEqual([
    [[0.5, -0.25], 16_000],
    [[0.5, 0.25], 48_000],
  ]);
});

test('an abort frees the microphone, and drops the buffer that Android still had queued', async () => {
  const { stream, heard, controller, started } = listen();
  stream.finishStart();
  await started;
  expect(stream.isStreaming).toBe(true);

  controller.abort();
  stream.capture([0.5]);
  expect([stream.isStreaming, heard]).toEqual([false, []]);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('an abort while the stream is still starting does not leave the microphone open', async () => {
  const { stream, controller, started } = listen();
  controller.abort();
  stream.finishStart();
  await started;
  expect(stream.isStreaming).toBe(false);
});

test('a microphone that another app holds rejects, and the stream is released', async () => {
  const { stream, started } = listen();
  stream.failStart(new Error('Failed to start the audio stream.'));
  await expect(started).rejects.toThrow('Failed to start');
  expect(stream.release).toHaveBeenCalledTimes(1);
});
