import { TIME_SIGNATURES } from '../chart/meter.js';

// The tokens that Shedbook's record shares with forum links.

export const meterToken = (timeSig) => `T${timeSig.replace('/', '').slice(0, 2)}`;

export const TIME_SIG_OF_TOKEN = new Map(
  TIME_SIGNATURES.map((timeSig) => [meterToken(timeSig), timeSig])
);

const JUMP_TARGETS = { coda: 'Coda', fine: 'Fine', 1: '1st End.', 2: '2nd End.', 3: '3rd End.' };

export const jumpWords = ({ from, to }) =>
  `${from === 'segno' ? 'D.S.' : 'D.C.'} al ${JUMP_TARGETS[to]}`;

export const JUMP_WORDS =
  /D\.?\s?([CS])\.?\s*al\s+(?:(coda|fine)|(1st|2nd|3rd)(?:\s+end(?:ing|\.)?)?)(?![a-z])/i;

/** @param {string[]} match Of JUMP_WORDS. */
export const jumpOf = ([, from, sign, ordinal]) => ({
  from: from.toUpperCase() === 'S' ? 'segno' : 'start',
  to: sign ? sign.toLowerCase() : Number(ordinal[0]),
});

const KEY = /^([A-G])\s?([b#♭♯]?)\s*(?:(-|m|[Mm]in|[Mm]inor)|M|[Mm]aj|[Mm]ajor)?$/;

/** `Bb-`, `B♭m` or `bb minor` as `Bb-`. Text that names no key comes back as it is. */
export function readKey(text) {
  const [, letter, accidental, minor] =
    KEY.exec(text.charAt(0).toUpperCase() + text.slice(1)) ?? [];
  if (!letter) return text;
  return letter + accidental.replace('♭', 'b').replace('♯', '#') + (minor ? '-' : '');
}

export const KEY_NAME = /^[A-G][b#]?-?$/;

/** For a chart that does not say how many times it is played. */
export const USUAL_REPEATS = 3;
