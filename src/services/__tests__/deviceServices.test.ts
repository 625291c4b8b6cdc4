import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { Accelerometer, Gyroscope } from 'expo-sensors';
import { getAvailableVoicesAsync } from 'expo-speech';
import { AppState } from 'react-native';

import { createDeviceServices } from '../deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization');
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn() },
  Gyroscope: { addListener: jest.fn() },
}));
jest.mock('expo-speech');

describe('createDeviceServices', () => {
  it.each([
    ['the accelerometer', Accelerometer.addListener],
    ['the gyroscope', Gyroscope.addListener],
    ['the app state', AppState.addEventListener],
    ['the speech engine', getAvailableVoicesAsync],
    ['the locale', getLocales],
  ])('does not access %s on creation', (_capability, nativeFunction) => {
    createDeviceServices();

    expect(nativeFunction).not.toHaveBeenCalled();
  });

  it('stores values in AsyncStorage', async () => {
    await createDeviceServices().storage.setItem('key', 'value');

    expect(await AsyncStorage.getItem('key')).toBe('value');
  });

  it('reports that no watch is paired', () => {
    expect(createDeviceServices().watchLink.getStatus()).toBe('notPaired');
  });
});
