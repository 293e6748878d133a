import { deviceMicrophone } from '@/device/microphone';
import { LISTEN_SAMPLE_RATE, type Microphone } from '@/shared/services/microphone';

/** A browser treats a steady tone as noise and filters it out unless told not to. */
const UNFILTERED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

/** Runs on the audio thread, and posts 96 ms at a time, much as a phone does. */
const RELAY_SOURCE = `registerProcessor('relay', class extends AudioWorkletProcessor {
  samples = [];
  process([[block = []]]) {
    if (this.samples.push(...block) >= 1536) this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
});`;

/** expo-audio asks for permission in a browser, but has no stream there. */
export const previewMicrophone: Microphone = {
  isAllowed: async () => (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
  askPermission: deviceMicrophone.askPermission,

  async listen(onSound, signal) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });
    const context = new AudioContext({ sampleRate: LISTEN_SAMPLE_RATE });
    await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(RELAY_SOURCE)}`);

    const relay = new AudioWorkletNode(context, 'relay', { numberOfOutputs: 0 });
    relay.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onSound({ samples: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(stream).connect(relay);

    const close = () => {
      relay.port.close();
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
    };
    if (signal.aborted) close();
    else signal.addEventListener('abort', close);
  },
};
