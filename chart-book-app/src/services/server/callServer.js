import { BackupFailure, checkAnswer, overNetwork, parseOrNull } from './failures.js';
import { readServerAddress } from './serverAddress.js';

const TIME_LIMIT_MS = 15000;

/** Where a call goes and its headers. Both come from one session, so a token stays with its server. */
export function requestTo({ address, token }, path) {
  if (readServerAddress(address) !== address) throw new BackupFailure('unsafeAddress');
  return { url: address + path, headers: token ? { Authorization: `Bearer ${token}` } : {} };
}

async function exchange(url, options) {
  // A redirect would carry the password or the book to an address that nobody chose.
  const response = await fetch(url, { ...options, redirect: 'error' });
  return { status: response.status, headers: response.headers, body: await response.text() };
}

async function withinTimeLimit(signal, work) {
  const limited = new AbortController();
  const abort = () => limited.abort();
  const timer = setTimeout(abort, TIME_LIMIT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await work(limited.signal);
  } catch (error) {
    throw limited.signal.aborted && !signal?.aborted ? new BackupFailure('timedOut') : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/**
 * Resolves to `{data, headers}`, where `data` is what the zod schema `expects` makes of the answer.
 * A call that `isLong` has no time limit, and ends early only by its `signal`.
 */
export async function callServer(session, method, path, options) {
  const { json, expects, isLong, signal, headers: moreHeaders } = options ?? {};
  const request = requestTo(session, path);
  const headers = {
    ...request.headers,
    ...moreHeaders,
    ...(json && { 'Content-Type': 'application/json' }),
  };
  const send = (until) =>
    overNetwork(exchange(request.url, { method, headers, body: json, signal: until }));
  const answer = await (isLong ? send(signal) : withinTimeLimit(signal, send));
  checkAnswer(answer);
  const { data, error } = expects?.safeParse(parseOrNull(answer.body)) ?? {};
  if (error) throw new BackupFailure('notOurServer');
  return { data, headers: answer.headers };
}
