import { LISTEN_SAMPLE_RATE, type Microphone, type SoundChunk } from '@/shared/services/microphone';

/** Set `allowed` to answer the prompt, and `busy` for a microphone that another app holds. */
export function createFakeMicrophone() {
  const listeners = new Set<(chunk: SoundChunk) => void>();

  const service: Microphone = {
    isAllowed: async () => microphone.allowed,
    async askPermission() {
      microphone.timesAsked += 1;
      return microphone.allowed;
    },
    async listen(onSound, signal) {
      if (microphone.busy) throw new Error('The microphone is held by another app.');
      listeners.add(onSound);
      signal.addEventListener('abort', () => listeners.delete(onSound));
    },
  };

  const microphone = {
    ...service,
    allowed: true,
    busy: false,
    timesAsked: 0,
    isOpen: () => listeners.size > 0,
    hear: (samples: Float32Array, sampleRate = LISTEN_SAMPLE_RATE) => listeners.forEach((onSound) => onSound({ samples, sampleRate })),
  };
  return microphone;
}
