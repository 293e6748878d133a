import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyDeviceDirection } from '@/device/direction';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(async () => {
  I18nManager.isRTL = false;
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('the direction already in use needs no reload', async () => {
  await applyDeviceDirection('ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a reload that does not take is not tried again', async () => {
  await applyDeviceDirection('rtl');
  await applyDeviceDirection('rtl');

  expect(forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('English chosen on an Arabic phone turns mirroring off, and Arabic turns it on again', async () => {
  I18nManager.isRTL = true;
  await applyDeviceDirection('ltr');
  expect([allowRTL.mock.lastCall, forceRTL.mock.lastCall]).toEqual([[false], [false]]);

  I18nManager.isRTL = false;
  await applyDeviceDirection('ltr');
  await applyDeviceDirection('rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
