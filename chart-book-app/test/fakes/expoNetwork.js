// jest.mock('expo-network', () => require('../fakes/expoNetwork.js'));

const listeners = new Set();
let isConnected = true;

const currentState = () => ({
  type: isConnected ? 'WIFI' : 'NONE',
  isConnected,
  isInternetReachable: isConnected,
});

export const getNetworkStateAsync = async () => currentState();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setConnected(value) {
  isConnected = value;
  for (const listener of listeners) listener(currentState());
}
