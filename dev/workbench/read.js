import { timeSigsOf } from '../../chart-book-app/src/music/chart/meter.js';
import { playOrder } from '../../chart-book-app/src/music/chart/playOrder.js';
import { transposeSong } from '../../chart-book-app/src/music/chart/song.js';
import { soundingKeyOf } from '../../chart-book-app/src/music/chart/songSettings.js';
import { soundingChords } from '../../chart-book-app/src/music/chart/soundingChords.js';
import { readCharts } from '../../chart-book-app/src/music/formats/readCharts.js';
import { RANGES } from '../../chart-book-app/src/music/limits.js';
import { chordText } from '../../chart-book-app/src/music/theory/chords.js';
import { keyName, readInput, wholeNumber } from './options.js';
import { reasonOf } from './reasons.js';

export const options = {
  lines: { type: 'boolean' },
  repeats: { type: 'string', default: '1' },
  key: { type: 'string' },
};

function describeSong(written, { repeats, chosenKey }) {
  const song = transposeSong(written, soundingKeyOf(written, { chosenKey }));
  const { title, composer, key, tempo, styleId } = song;
  const timeSigs = timeSigsOf(song);
  const bars = soundingChords(song).map((chords, index) => ({
    time: timeSigs[index],
    chords: chords.map((chord) => ({ symbol: chordText(chord), beat: chord.beat })),
  }));
  const passes = Array.from({ length: repeats }, (_, pass) =>
    playOrder(song, { isLastPass: pass === repeats - 1, stopsAtEnd: false })
  );
  return {
    title,
    composer,
    key,
    tempo,
    styleId,
    bars,
    order: passes.flat().map((index) => index + 1),
  };
}

export async function run([file], values) {
  const choices = {
    repeats: wholeNumber('repeats', values.repeats, RANGES.repeats),
    chosenKey: keyName(values.key),
  };
  const text = readInput(file);
  for (const input of values.lines ? text.replace(/\r?\n$/, '').split(/\r?\n/) : [text]) {
    const { songs, playlists, failures } = readCharts(input);
    const described = {
      songs: songs.map(({ song }) => describeSong(song, choices)),
      playlists: playlists.map(({ name, count }) => ({ name, count })),
      failures: failures.map((failure) => ({
        title: failure.title ?? '',
        reason: reasonOf(failure),
      })),
    };
    console.log(JSON.stringify(described));
  }
}
