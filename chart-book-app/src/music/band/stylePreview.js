import { meterOf } from '../chart/meter.js';
import { readChord } from '../theory/chords.js';

/** `text` holds chord symbols that share the measure equally. */
function parseMeasure(text, timeSig) {
  const symbols = text.split(' ');
  const beatsPerChord = meterOf(timeSig).upper / symbols.length;
  return {
    chords: symbols.map((symbol, index) => ({
      beat: 1 + index * beatsPerChord,
      ...readChord(symbol),
    })),
  };
}

/** @returns {import('../chart/song.js').Song} A short progression that is typical of the style. */
export const createPreviewSong = ({ id, name, timeSig, tempo, preview }) => ({
  title: name,
  composer: '',
  styleId: id,
  styleLabel: '',
  key: preview.key,
  timeSig,
  tempo,
  repeats: 1,
  measures: preview.bars.split('|').map((text) => parseMeasure(text, timeSig)),
});
