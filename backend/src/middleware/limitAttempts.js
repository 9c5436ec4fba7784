import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../refusals.js';

const WINDOW_MINUTES = 15;
const windowMs = WINDOW_MINUTES * 60 * 1000;
const MESSAGE = `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`;

/** A rate limit that all servers share. `name` keeps its counts apart from those of the others. */
export const limitAttempts = (attempts, name, options) =>
  rateLimit({
    windowMs,
    standardHeaders: true,
    legacyHeaders: false,
    store: {
      prefix: name,
      increment: (key) => attempts.add(`${name} ${key}`, windowMs),
      decrement: (key) => attempts.takeBack(`${name} ${key}`),
      resetKey: (key) => attempts.forget(`${name} ${key}`),
    },
    handler: (_request, _response, next) => next(new Refusal(429, 'tooManyAttempts', MESSAGE)),
    ...options,
  });
