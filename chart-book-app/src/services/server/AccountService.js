import { z } from 'zod';
import { callServer } from './callServer.js';

/** @typedef {{address: string, email: string, token: string}} Session */

const Welcome = z.object({ token: z.string(), recoveryCode: z.string().optional() });

const enterBy =
  (path) =>
  async ({ address, ...fields }) => {
    const options = { json: JSON.stringify(fields), expects: Welcome };
    return (await callServer({ address }, 'POST', path, options)).data;
  };

export const createAccountService = () => ({
  /** From `{address, email, password}` to `{token}`. */
  signIn: enterBy('/auth/signin'),
  /** From the same to `{token, recoveryCode}`. */
  signUp: enterBy('/auth/signup'),
  /** From those and the `recoveryCode` to a token and the next code. */
  recover: enterBy('/auth/recover'),

  signOut: (session) => callServer(session, 'POST', '/auth/signout'),

  deleteAccount: (session, password) =>
    callServer(session, 'DELETE', '/auth/account', { json: JSON.stringify({ password }) }),
});
