import { mayBeOnServer } from '@/shared/domain/outbox';
import { useServices } from '@/shared/services/services';
import { useSettings } from '@/shared/state/settings';
import { errandsTable } from '@/shared/storage/errands';
import { ownPostsTable } from '@/shared/storage/ownPosts';

import { useRecordReader } from './records';

/** Deletes the user's posts on the server. Someone who never tried to post needs no connection, and sends no device id. */
export function useRetractPosts(): () => Promise<void> {
  const { community } = useServices();
  const read = useRecordReader();
  const deviceId = useSettings((settings) => settings.deviceId);

  return async () => {
    if (mayBeOnServer(await read(ownPostsTable), await read(errandsTable))) await community.deleteAllPosts({ deviceId });
  };
}
