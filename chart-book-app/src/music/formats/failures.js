/**
 * @typedef {object} Failure Why a song, or a whole input, was refused.
 * @property {string} code One of the keys under `importing.reasons` in the app's text.
 * @property {string} [title] The song's, where it is known.
 * @property {string} [found] The text that could not be read.
 * @property {number} [bar] Counted from 1.
 * @property {number} [limit]
 */

/** Ends the reading of one song, from however deep in a reader. */
class Refusal extends Error {
  constructor(failure) {
    super(failure.code);
    this.failure = failure;
  }
}

const LONGEST_QUOTE = 24;

export function refuse(code, details = {}) {
  const found = details.found?.slice(0, LONGEST_QUOTE);
  throw new Refusal({ code, ...details, ...(found && { found }) });
}

/** What `read` returns, or `{failure}` if it calls `refuse`. */
export function attempt(read, title) {
  try {
    return read();
  } catch (error) {
    if (!error.failure) throw error;
    return { failure: title ? { ...error.failure, title } : error.failure };
  }
}

const INPUT_FAILURE_CODES = [
  'emptyClipboard',
  'noCharts',
  'tooLarge',
  'tooManySongs',
  'unreadable',
];

/** True if the failure refuses a whole input, and false if it refuses one song. */
export const isInputFailure = ({ code }) => INPUT_FAILURE_CODES.includes(code);

export const failureText = (failure, t) => t(`importing.reasons.${failure.code}`, failure);
