import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { changeHeardAt, chordChanges, writtenChanges } from '../../music/chart/chordChanges.js';
import { playOrder } from '../../music/chart/playOrder.js';
import { transposeSong } from '../../music/chart/song.js';
import { chordText } from '../../music/theory/chords.js';
import { keyDistance, shiftKey } from '../../music/theory/keys.js';
import { transposeChord } from '../../music/theory/transpose.js';
import { usePlayer } from '../../stores/hooks.js';
import { heardBar } from '../chart/heardBar.js';

const CHORDS_AHEAD = 9;
const PREVIEWED_CHORDS = 2;

/** A pause is a time to look things up, so it shows the whole song as a stop does. */
const followedBar = (player, ownerId) =>
  player.status === 'paused' ? null : heardBar(player, ownerId);

/** Semitones from this pass to the next, or null if there is none or its key is not yet told. */
function shiftAfter(bar, { repeats, practice }) {
  if (!bar || bar.pass >= repeats - 1) return null;
  if (bar.nextKey) return keyDistance(bar.key, bar.nextKey);
  return practice.keyMode !== 'off' && (bar.pass + 1) % practice.keyEvery === 0 ? null : 0;
}

/** The change that the band is on and those that follow, or none while it is not playing. */
function useComingChanges({ id, settings }, song) {
  const { loop, repeats } = settings;
  const [isPlaying, isLastPass, nextShift] = usePlayer(
    useShallow((player) => {
      const bar = followedBar(player, id);
      return [Boolean(bar), bar?.pass >= repeats - 1, shiftAfter(bar, settings)];
    })
  );
  const order = useMemo(
    () => (isPlaying ? playOrder(song, { isLastPass, loop }) : []),
    [song, isPlaying, isLastPass, loop]
  );
  const changes = useMemo(() => chordChanges(song, order), [song, order]);
  const nextPass = useMemo(() => {
    if (nextShift === null) return [];
    return changes.slice(0, CHORDS_AHEAD).map((change) => {
      const chord = transposeChord(change.chord, song.key, shiftKey(song.key, nextShift));
      return { ...change, chord, symbol: chordText(chord), isNextPass: true };
    });
  }, [changes, song.key, nextShift]);
  const heardAt = usePlayer((player) => {
    const bar = followedBar(player, id);
    return bar ? changeHeardAt(changes, order, bar, player.beat) : 0;
  });

  return [...changes.slice(heardAt, heardAt + CHORDS_AHEAD), ...nextPass]
    .filter(({ symbol }, place, all) => symbol !== all[place - 1]?.symbol)
    .slice(0, CHORDS_AHEAD);
}

function firstOfEach(changes) {
  const seen = new Set();
  return changes.filter(({ symbol }) => !seen.has(symbol) && seen.add(symbol));
}

/** An index into `changes`. It resets to the start of `selectedMeasure` when that or `song` changes. */
function useSelectedChange(changes, song, selectedMeasure) {
  const [selection, setSelection] = useState({});
  const selectIndex = useCallback(
    (index) => setSelection({ song, selectedMeasure, index }),
    [song, selectedMeasure]
  );
  if (selection.song === song && selection.selectedMeasure === selectedMeasure) {
    return [Math.min(selection.index, changes.length - 1), selectIndex];
  }
  const initialIndex = Math.max(
    0,
    changes.findIndex(({ measures }) => measures.includes(selectedMeasure))
  );
  selectIndex(initialIndex);
  return [initialIndex, selectIndex];
}

/**
 * What the strip shows, as Changes in the displayed key: its `cards`, the few `previewed` by a
 * locked pack, and the `current` one, which is the one sounding or else the one last selected.
 */
export function useStudy(open, displayKey, selectedMeasure) {
  const song = useMemo(() => transposeSong(open.song, displayKey), [open.song, displayKey]);
  const written = useMemo(() => writtenChanges(song), [song]);
  const everyChord = useMemo(() => firstOfEach(written), [written]);
  const coming = useComingChanges(open, song);
  const [selectedIndex, selectIndex] = useSelectedChange(written, open.song, selectedMeasure);
  const selectChord = useCallback(
    (chord) => selectIndex(written.findIndex(({ symbol }) => symbol === chordText(chord))),
    [selectIndex, written]
  );

  return {
    isPlaying: coming.length > 0,
    cards: coming.length ? coming : everyChord,
    previewed: everyChord.slice(0, PREVIEWED_CHORDS),
    current: coming[0] ?? written[selectedIndex],
    selectChord,
    stepBy: (steps) => selectIndex((selectedIndex + steps + written.length) % written.length),
  };
}
