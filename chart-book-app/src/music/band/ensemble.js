import { ROLES } from '../chart/songSettings.js';
import { getOrCreate } from './cache.js';
import { chanceFrom } from './chance.js';
import { createBeatMap } from './feel.js';
import { getMixGainDb } from './mixGains.js';
import { selectPattern } from './patterns.js';
import { playChords } from './players/chords.js';
import { playDrums } from './players/drums.js';
import { playRiff } from './players/riff.js';
import { playWalk } from './players/walk.js';

/**
 * @typedef {object} NoteEvent A player's output, before feel and dynamics are applied.
 * @property {number} beat From 0, unswung.
 * @property {number} length In beats.
 * @property {number} pitch
 * @property {number} accent Multiplies the part's velocity.
 * @property {number} [delay] Seconds after `beat`, as for the later strings of a strum.
 * @property {'muted'|'dead'} [touch]
 */

/**
 * @typedef {object} Player The arguments of every player function.
 * @property {string} role
 * @property {string} sound
 * @property {object} part The style's data for `role`, with the bar's overrides applied.
 * @property {import('./styles/endings.js').Ending} ending
 * @property {import('./barContext.js').BarContext} context
 * @property {object} state Kept from bar to bar.
 * @property {() => number} random
 */

const ROLE_VELOCITIES = { comp: 70, extra: 66, bass: 90, drums: 82 };
const MAX_VELOCITY = 127;
const VELOCITY_JITTER = 0.1;
/** The whole range of timing jitter. Good players deviate by only a few milliseconds. */
const TIMING_JITTER_SECONDS = 0.006;
const NOTE_GAP_SECONDS = 0.015;
/** Swing can map an eighth onto the triplet after it, which would leave it no length. */
const MIN_NOTE_SECONDS = 0.03;
/** The fraction of a note's length by which its start may be delayed. */
const MAX_DELAY_FRACTION = 0.75;

/** The fuller voicing types that replace light ones in an ending figure. */
const FIGURE_VOICINGS = { rootless: 'spread', shell: 'spread' };

/** In an ending figure a part keeps its sound, and takes its pattern from the figure. */
function createFigurePart({ sound, voicing, strumSeconds, isBluesy }, role, figure) {
  const pattern = role === 'extra' ? figure.comp : figure[role];
  return {
    sound,
    voicing: FIGURE_VOICINGS[voicing] ?? voicing,
    strumSeconds,
    isBluesy,
    patterns: [pattern],
  };
}

function playPart(player, compState) {
  const pattern = selectPattern(player.part, player.context);
  if (player.role === 'drums') return playDrums(pattern, player, compState.tiedBeats > 0);
  if (player.role !== 'bass') return playChords(pattern, player);
  return pattern.walk ? playWalk(pattern.walk, player) : playRiff(pattern, player);
}

const getBaseVelocity = (role, energy) => ROLE_VELOCITIES[role] * (0.9 + 0.22 * energy);

/** Converts `events` to Notes: beats to seconds through `mapBeat`, and accents to velocities. */
function convertToNotes(events, player, { gainDb, mapBeat, barTime }) {
  const { role, sound, part, context, random } = player;
  const { bar, beatCount, beatSeconds } = context;
  const baseVelocity = getBaseVelocity(role, context.energy);
  let previousBeat;
  let jitter;
  return events.map(({ beat, length, pitch, accent, delay = 0, touch }) => {
    // The notes of one chord share their jitter.
    if (beat !== previousBeat) jitter = (random() - 0.5) * TIMING_JITTER_SECONDS;
    previousBeat = beat;
    const onset = mapBeat(beat) * beatSeconds;
    const isFinalNote = bar.ringSeconds && beat + length >= beatCount;
    const writtenEnd = isFinalNote ? bar.duration : mapBeat(beat + length) * beatSeconds;
    const end = Math.max(writtenEnd, onset + MIN_NOTE_SECONDS);
    const maxDelay = (Math.min(end, bar.duration) - onset) * MAX_DELAY_FRACTION;
    const start = Math.max(0, onset + Math.min((part.lagSeconds ?? 0) + jitter + delay, maxDelay));
    const duration = Math.max(end - start - NOTE_GAP_SECONDS, (end - start) / 2);
    const exactVelocity = baseVelocity * accent * (1 + (random() - 0.5) * VELOCITY_JITTER);
    const velocity = Math.min(MAX_VELOCITY, Math.round(exactVelocity));
    const note = { role, sound, pitch, velocity, gainDb, time: barTime + start, duration };
    if (touch) note.touch = touch;
    return note;
  });
}

/** Creates the players of one performance. `playBar` must be called for consecutive bars. */
export function createEnsemble(style, sounds, seed) {
  const roles = ROLES.filter((role) => style[role]);
  const states = Object.fromEntries(roles.map((role) => [role, {}]));
  const resolvedParts = new Map();

  function resolvePart(role, { overrideNames, figure }) {
    const part = style[role];
    if (figure) return createFigurePart(part, role, figure);
    return getOrCreate(resolvedParts, `${role} ${overrideNames}`, () =>
      Object.assign({}, part, ...overrideNames.map((name) => part[name]))
    );
  }

  /** @returns {import('./perform.js').Note[]} For the bar that starts at `barTime` seconds. */
  function playBar(context, barTime) {
    const mapBeat = createBeatMap(style, context);
    const notes = [];
    roles.forEach((role, roleIndex) => {
      const player = {
        role,
        sound: sounds[role],
        part: resolvePart(role, context),
        ending: style.ending,
        context,
        state: states[role],
        random: chanceFrom(seed, context.barIndex, roleIndex),
      };
      const events = playPart(player, states.comp);
      const gainDb = getMixGainDb(style.id, role, sounds[role]);
      notes.push(...convertToNotes(events, player, { gainDb, mapBeat, barTime }));
    });
    return notes.sort((a, b) => a.time - b.time);
  }

  return { playBar };
}
