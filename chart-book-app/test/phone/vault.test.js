import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createVaultService } from '../../src/services/phone/VaultService.js';
import { openDevice } from '../fakes/backupDevice.js';
import { secrets } from '../fakes/expoSecureStore.js';

jest.mock('expo-secure-store', () => require('../fakes/expoSecureStore.js'));

const ACCOUNT = { address: 'https://backup.test', email: 'ella@example.com' };
const TOKEN = 'issued-token';

async function launchApp() {
  const accounts = { signIn: async () => ({ token: TOKEN }), signOut: async () => {} };
  const device = await openDevice({ accounts, vault: createVaultService() });
  await waitFor(() => expect(device.backup().session).not.toBeUndefined());
  return device;
}

async function launchAndSignIn() {
  const device = await launchApp();
  await device.backup().signIn({ ...ACCOUNT, password: 'long enough' });
  return device;
}

beforeEach(() => secrets.clear());

test('the session persists across launches, without the password', async () => {
  await launchAndSignIn();
  expect((await launchApp()).backup().session).toEqual({ ...ACCOUNT, token: TOKEN });
});

test('the token is not written to ordinary storage', async () => {
  const { keyValue } = await launchAndSignIn();
  expect([...keyValue.values.values()].join()).not.toContain(TOKEN);
});

test('the keychain item does not migrate to another device', async () => {
  await launchAndSignIn();
  const [{ options }] = secrets.values();
  expect(options.keychainAccessible).toBe(SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY);
});

test('signing out deletes the keychain item', async () => {
  await (await launchAndSignIn()).backup().signOut();
  expect(secrets.size).toBe(0);
});

test('an item that cannot be decrypted means signed out', async () => {
  await launchAndSignIn();
  jest.spyOn(SecureStore, 'getItemAsync').mockRejectedValueOnce(new Error('Could not decrypt'));
  expect((await launchApp()).backup().session).toBeNull();
});
