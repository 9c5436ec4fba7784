import { NativeModules } from 'react-native';

/**
 * Returns a function that polls the audio route, and calls `onDisconnect` if headphones were
 * connected at the previous poll and no longer are. expo-audio 57 pauses by itself only on iOS.
 * It polls because react-native-device-info has no event for Bluetooth A2DP.
 */
export function createHeadphoneMonitor(onDisconnect) {
  // The library throws on import without its native module, which iOS and Expo Go do not link.
  if (!NativeModules.RNDeviceInfo) return () => {};

  const { isHeadphonesConnected } = require('react-native-device-info');
  let wasConnected = false;
  return async function pollHeadphones() {
    const isConnected = await isHeadphonesConnected();
    if (wasConnected && !isConnected) onDisconnect();
    wasConnected = isConnected;
  };
}
