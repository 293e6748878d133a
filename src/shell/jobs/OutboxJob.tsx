import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useRecordReader, useRecords, useRecordWriter } from '@/shared/queries/records';
import { useServices } from '@/shared/services/services';
import { runInBackground } from '@/shared/state/background';
import { useOnline } from '@/shared/state/online';
import { useSettings } from '@/shared/state/settings';
import { showToast } from '@/shared/state/toast';
import { errandsTable } from '@/shared/storage/errands';
import { ownPostsTable } from '@/shared/storage/ownPosts';

import { recoverDraft, recoverHiding } from './outboxRecovery';
import { REST_MS, workOutbox } from './outboxWorker';

const phone = {
  isOnline: () => onlineManager.isOnline(),
  now: () => new Date(),
  onGiveUp: () =>
    showToast({
      message: t('community.outbox.gaveUp'),
      action: { label: t('community.mine.title'), onPress: () => router.navigate('/posts/mine') },
    }),
};

/** Sends queued posts, reports and deletions, whichever screen is open. */
export function OutboxJob() {
  const { community, photos, system } = useServices();
  const deviceId = useSettings((settings) => settings.deviceId);
  const read = useRecordReader();
  const write = useRecordWriter();
  const ownPosts = useRecords(ownPostsTable);
  const errands = useRecords(errandsTable);
  const online = useOnline();
  const lastRound = useRef(Promise.resolve());
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  useEffect(() => {
    runInBackground(async () => {
      await recoverHiding(await read(errandsTable));
      if (await recoverDraft(photos, () => read(ownPostsTable), system.newId())) router.navigate('/posts/new');
    }).catch(console.warn);
  }, [photos, read, system]);

  const work = useEffectEvent((signal: AbortSignal) =>
    workOutbox({
      ...phone,
      community,
      photos,
      read,
      write,
      // A halt unmounts the job too, but waits for its worker.
      isReplaced: () => !isMounted.current && !signal.aborted,
      caller: { deviceId, signal },
    }).catch((error: unknown) => {
      console.warn(error);
      return REST_MS;
    }),
  );

  useEffect(() => {
    let isLatest = true;
    let timer: ReturnType<typeof setTimeout>;

    async function round(signal: AbortSignal) {
      if (!isLatest) return;
      const wait = await work(signal);
      if (isLatest && wait < Infinity) timer = setTimeout(queueRound, wait);
    }
    function queueRound() {
      lastRound.current = lastRound.current.then(() => runInBackground(round));
    }

    queueRound();
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [ownPosts, errands, online]);

  return null;
}
