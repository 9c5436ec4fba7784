import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const createNetworkService = () => ({
  /** Tells `listener` whether the device is online, now and as it changes. Returns a way to stop. */
  watch(listener) {
    // `isInternetReachable` would rule out a server on the local network.
    const report = (state) => listener(state?.isConnected !== false);
    getNetworkStateAsync().then(report, () => listener(true));
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
});
