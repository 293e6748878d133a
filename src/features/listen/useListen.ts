import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import { createToneMeter, NO_SOUND } from '@/shared/domain/sound/toneMeter';
import { LISTEN_SAMPLE_RATE, type SoundChunk } from '@/shared/services/microphone';
import { useServices } from '@/shared/services/services';
import { useIsInFront } from '@/shared/ui/page/useIsInFront';

type Status = 'asking' | 'denied' | 'on' | 'off' | 'failed';

/** On iOS a call or a change of headset stops the samples without a word. */
const STALL_MS = 2000;

/** Readings come ten times a second, so they go through a store: only what shows them is drawn again. */
export function useListen() {
  const { microphone, system } = useServices();
  const [readings] = useState(() => createStore(() => NO_SOUND));
  const [status, setStatus] = useState<Status>('asking');
  const [restarts, setRestarts] = useState(0);
  const inFront = useIsInFront();

  useEffect(() => {
    if (status !== 'asking') return;
    microphone.askPermission().then(
      (allowed) => setStatus(allowed ? 'on' : 'denied'),
      () => setStatus('failed'),
    );
  }, [microphone, status]);

  // Back from the phone's settings, look but do not ask: Android's prompt itself sends the app to the background and back.
  useEffect(() => {
    if (status === 'denied' && inFront) void microphone.isAllowed().then((allowed) => allowed && setStatus('on'));
  }, [microphone, status, inFront]);

  useEffect(() => {
    if (status !== 'on' || !inFront) return;
    let meter = createToneMeter(LISTEN_SAMPLE_RATE);
    let stall: ReturnType<typeof setTimeout>;
    const measure = ({ samples, sampleRate }: SoundChunk) => {
      clearTimeout(stall);
      stall = setTimeout(() => setRestarts(restarts + 1), STALL_MS);
      if (meter.sampleRate !== sampleRate) meter = createToneMeter(sampleRate);
      readings.setState(meter.push(samples), true);
    };

    const listening = new AbortController();
    microphone.listen(measure, listening.signal).catch(() => !listening.signal.aborted && setStatus('failed'));
    return () => {
      clearTimeout(stall);
      listening.abort();
      readings.setState(NO_SOUND, true);
    };
  }, [microphone, readings, status, inFront, restarts]);

  return { status, readings, start: () => setStatus('asking'), stop: () => setStatus('off'), openSettings: system.openSettings };
}
