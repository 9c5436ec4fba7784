import { Router, json } from 'express';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { limitAttempts } from '../middleware/limitAttempts.js';
import { requireSession } from '../middleware/requireSession.js';
import { checked } from '../refusals.js';
import { jsonBody } from './fields.js';

const { shortestPassword, longestPassword } = LIMITS;

const text = z.string('is required, as text');
const email = text
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, 'is too long')
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@\p{C}]+$/u, 'must be an e-mail address');
const newPassword = text
  .min(shortestPassword, `must have at least ${shortestPassword} characters`)
  .max(longestPassword, `must have at most ${longestPassword} characters`);

function readBody(shape) {
  const schema = jsonBody(shape);
  return [
    json({ limit: LIMITS.credentialBytes }),
    (request, _response, next) => {
      request.body = checked(schema, request.body);
      next();
    },
  ];
}

export function authRoutes(services, settings) {
  const { accounts, attempts } = services;
  const signedIn = requireSession(services);
  const limitAddress = limitAttempts(attempts, 'address', { limit: settings.ATTEMPTS_PER_ADDRESS });
  const limitGuesses = (name) =>
    limitAttempts(attempts, name, {
      limit: settings.ATTEMPTS_PER_ACCOUNT,
      keyGenerator: ({ session, body }) => session?.accountId ?? body.email,
      skipSuccessfulRequests: true,
    });

  return Router()
    .post(
      '/signup',
      limitAddress,
      readBody({ email, password: newPassword }),
      async ({ body }, response) => response.status(201).json(await accounts.signUp(body))
    )
    .post(
      '/signin',
      limitAddress,
      readBody({ email, password: text }),
      limitGuesses('signin'),
      async ({ body }, response) => response.json(await accounts.signIn(body))
    )
    .post(
      '/recover',
      limitAddress,
      readBody({ email, recoveryCode: text, password: newPassword }),
      limitGuesses('recover'),
      async ({ body }, response) => response.json(await accounts.recover(body))
    )
    .post('/signout', signedIn, async ({ session }, response) => {
      await session.destroy();
      response.sendStatus(204);
    })
    .delete(
      '/account',
      signedIn,
      readBody({ password: text }),
      limitGuesses('delete'),
      async ({ session, body }, response) => {
        await accounts.remove(session.accountId, body.password);
        response.sendStatus(204);
      }
    );
}
