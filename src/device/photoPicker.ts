import * as ImagePicker from 'expo-image-picker';

import type { Photos, PickOutcome } from '@/shared/services/photos';

import { encodePhoto } from './photoEncoder';

export type PhotoFiles = Pick<Photos, 'read' | 'list' | 'remove'> & {
  write(id: string, base64: string): Promise<void>;
  /** Removes what the picker and the manipulator leave behind. The picker's copy still has its GPS tags. */
  removeWorkingCopies(): void;
};

export function createPhotos({ read, list, remove, write, removeWorkingCopies }: PhotoFiles): Photos {
  async function keep({ assets }: ImagePicker.ImagePickerResult, id: string): Promise<PickOutcome> {
    if (!assets?.[0]) return 'cancelled';
    const photo = await encodePhoto(assets[0].uri).finally(removeWorkingCopies);
    if (!photo) return 'unreadable';
    await write(id, photo);
    return 'kept';
  }

  return {
    read,
    list,
    remove,
    async pick(source, id) {
      // The system's gallery hands over one chosen photo, and needs no permission.
      if (source === 'gallery') return keep(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }), id);
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      return granted ? keep(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), id) : 'camera_refused';
    },
    async recover(id) {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? keep(result, id) : 'cancelled';
    },
    async clear() {
      removeWorkingCopies();
      await Promise.all((await list()).map((id) => remove(id)));
    },
  };
}
