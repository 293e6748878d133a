/** The rate that the microphone is asked for. A device may deliver another. */
export const LISTEN_SAMPLE_RATE = 16_000;

/** A moment of mono sound, from -1 to 1. */
export type SoundChunk = { samples: Float32Array; sampleRate: number };

/** Live sound, in memory only. It has no way to record. */
export type Microphone = {
  /** Never shows a prompt. */
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Delivers sound until the signal aborts. Rejects when the microphone can't be opened, as during a call. */
  listen(onSound: (chunk: SoundChunk) => void, signal: AbortSignal): Promise<void>;
};
