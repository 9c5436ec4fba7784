import { playOrder } from '../chart/playOrder.js';
import { shiftKey } from '../theory/keys.js';
import { chanceFrom, shuffled } from './chance.js';

const TWELVE = Array.from({ length: 12 }, (_, index) => index);

/** Semitones above the starting key, for each change of key in turn. */
function keyCycle(keyMode, seed) {
  if (keyMode === 'semitone') return TWELVE;
  if (keyMode === 'fourth') return TWELVE.map((turn) => turn * 5);
  if (keyMode === 'random') return [0, ...shuffled(chanceFrom(seed), TWELVE.slice(1))];
  return [0];
}

/** A ceiling under the starting tempo holds it there: practice never slows the band down. */
function tempoOfPass(pass, tempo, { tempoStep, tempoEvery, tempoMax }) {
  return Math.max(tempo, Math.min(tempoMax, tempo + tempoStep * Math.floor(pass / tempoEvery)));
}

/** @returns {{tempo: number, key: string, order: number[]}[]} Each time through the form or loop. */
export function planPasses(song, { tempo, repeats, practice, loop, key = song.key, seed = 0 }) {
  const cycle = keyCycle(practice.keyMode, seed);
  const usualOrder = playOrder(song, { isLastPass: false, loop });
  return Array.from({ length: repeats }, (_, pass) => ({
    tempo: tempoOfPass(pass, tempo, practice),
    key: shiftKey(key, cycle[Math.floor(pass / practice.keyEvery) % cycle.length]),
    order: pass < repeats - 1 ? usualOrder : playOrder(song, { isLastPass: true, loop }),
  }));
}
