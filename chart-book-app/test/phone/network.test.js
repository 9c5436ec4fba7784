import * as Network from 'expo-network';
import { createNetworkService } from '../../src/services/NetworkService.js';
import { setConnected } from '../fakes/expoNetwork.js';

jest.mock('expo-network', () => require('../fakes/expoNetwork.js'));

/** Resolves once the initial state has been reported. */
async function watchNetwork() {
  const states = [];
  let unsubscribe;
  await new Promise((resolve) => {
    unsubscribe = createNetworkService().watch((isOnline) => resolve(states.push(isOnline)));
  });
  return { states, unsubscribe };
}

beforeEach(() => setConnected(true));

test('the initial state is reported, and then each change', async () => {
  setConnected(false);
  const { states } = await watchNetwork();
  setConnected(true);
  expect(states).toEqual([false, true]);
});

test('nothing is reported after unsubscribing', async () => {
  const { states, unsubscribe } = await watchNetwork();
  unsubscribe();
  setConnected(false);
  expect(states).toEqual([true]);
});

test('a local network without internet access counts as online', async () => {
  const localOnly = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  jest.spyOn(Network, 'getNetworkStateAsync').mockResolvedValueOnce(localOnly);
  expect((await watchNetwork()).states).toEqual([true]);
});

test('a failed state query does not disable backup', async () => {
  setConnected(false);
  jest.spyOn(Network, 'getNetworkStateAsync').mockRejectedValueOnce(new Error('Unavailable'));
  expect((await watchNetwork()).states).toEqual([true]);
});
