import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { KEY_NAME, readKey } from '../../chart-book-app/src/music/formats/tokens.js';

export class UsageError extends Error {}

/** npm runs a script in the project's root, but a path is meant from where it was typed. */
export const typedPath = (path) => resolve(process.env.INIT_CWD ?? '', path);

export function readInput(file) {
  if (!file) throw new UsageError('Name the file to read.');
  return readFileSync(typedPath(file), 'utf8');
}

export function wholeNumber(name, text, { min, max }) {
  if (text === undefined) return undefined;
  if (/^\d+$/.test(text) && text >= min && text <= max) return Number(text);
  throw new UsageError(`--${name} takes a whole number from ${min} to ${max}, not "${text}".`);
}

export function keyName(text) {
  if (text === undefined) return undefined;
  if (KEY_NAME.test(readKey(text))) return readKey(text);
  throw new UsageError(`--key takes a key such as Bb or F#-, not "${text}".`);
}
