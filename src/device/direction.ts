import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction } from '@/shared/services/system';

const RELOADED_FOR = 'reloadedForDirection';

/** React Native reads its direction once, at start, so a change needs a reload. */
export async function applyDeviceDirection(direction: Direction): Promise<void> {
  const rightToLeft = direction === 'rtl';
  // Both are set: `allowRTL(false)` is what lets an English app stay left to right on an Arabic phone.
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL === rightToLeft) return AsyncStorage.removeItem(RELOADED_FOR);

  // Where a reload does not take, a second one would loop for ever. The next cold start mends it.
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === direction) return;
  await AsyncStorage.setItem(RELOADED_FOR, direction);
  await reloadAppAsync('The layout direction changed');
}
