export const STAND_IN_ADDRESS = 'https://stand-in.test';
export const STAND_IN_TOKEN = 'stand-in-token';
export const STAND_IN_CODE = 'TEST-TEST-TEST-TEST-TEST';

const welcomeWithCode = async () => ({ token: STAND_IN_TOKEN, recoveryCode: STAND_IN_CODE });

/** Lets anybody in, to the one backup there is. */
export const createStandInAccounts = (eraseBackup) => ({
  signIn: async () => ({ token: STAND_IN_TOKEN }),
  signUp: welcomeWithCode,
  recover: welcomeWithCode,
  signOut: async () => {},
  deleteAccount: async () => eraseBackup(),
});
