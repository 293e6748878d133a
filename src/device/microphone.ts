import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { LISTEN_SAMPLE_RATE, type Microphone } from '@/shared/services/microphone';

export const deviceMicrophone: Microphone = {
  isAllowed: async () => (await getRecordingPermissionsAsync()).granted,
  askPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async listen(onSound, signal) {
    const stream = new AudioModule.AudioStream({ sampleRate: LISTEN_SAMPLE_RATE, channels: 1, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
      // When iOS can't convert to mono it hands over the hardware's channels, one after the other.
      const samples = new Float32Array(data);
      onSound({ samples: samples.subarray(0, samples.length / channels), sampleRate });
    });
    const close = () => {
      subscription.remove();
      stream.stop();
      stream.release();
    };

    try {
      await stream.start();
    } catch (error) {
      close();
      throw error;
    }
    // The native stop() does nothing until start() has finished, so an early abort waits for it.
    if (signal.aborted) close();
    else signal.addEventListener('abort', close);
  },
};
