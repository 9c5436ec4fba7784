// jest.mock('expo-secure-store', () => require('../fakes/expoSecureStore.js'));

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when unlocked, on this device only';

/** `{value, options}` by key. */
export const secrets = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const getItemAsync = async (key) => secrets.get(checked(key))?.value ?? null;

export async function setItemAsync(key, value, options) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore');
  secrets.set(checked(key), { value, options });
}

export async function deleteItemAsync(key) {
  secrets.delete(checked(key));
}
