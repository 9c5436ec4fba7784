// Runs before every test file, and provides the native modules that jest-expo does not mock.
import { NativeModules, Platform } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

// package.json excludes this module from iOS builds.
if (Platform.OS === 'android') {
  NativeModules.RNDeviceInfo = {
    isHeadphonesConnected: async () =>
      require('../../fakes/expoAudioPlayback.js').audioDevice.hasHeadphones,
    addListener() {},
    removeListeners() {},
  };
}
