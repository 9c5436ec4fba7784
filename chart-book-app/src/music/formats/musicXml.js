import { Interval, Note } from 'tonal';
import { styleById } from '../band/styles.js';
import { meterOf, timeSigsOf } from '../chart/meter.js';
import { transposeSong } from '../chart/song.js';
import { soundingChords } from '../chart/soundingChords.js';
import { INSTRUMENT_SHIFTS, displayedKey, isMinorKey, tonicOf } from '../theory/keys.js';
import { barLinesOf } from './musicXml/barLines.js';
import {
  closingDirections,
  openingDirections,
  styleDirection,
  tempoDirection,
} from './musicXml/directions.js';
import { DIVISIONS, slashesWithChords } from './musicXml/slashes.js';
import { xmlText } from './musicXml/xmlText.js';

const MEASURES_IN_SYSTEM = 4;

const PROLOGUE = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "http://www.musicxml.org/dtds/partwise.dtd">`;

const fifthsOf = (key) => Note.get(tonicOf(key)).coord[0] - (isMinorKey(key) ? 3 : 0);

const time = ({ upper, lower }) =>
  `<time><beats>${upper}</beats><beat-type>${lower}</beat-type></time>`;

function transposition(part) {
  const semitones = INSTRUMENT_SHIFTS[part];
  if (!semitones) return '';
  const steps = Interval.num(Interval.fromSemitones(semitones)) - 1;
  return `<transpose><diatonic>-${steps}</diatonic><chromatic>-${semitones}</chromatic></transpose>`;
}

const openingAttributes = (key, meter, part) =>
  `<attributes><divisions>${DIVISIONS}</divisions>` +
  `<key><fifths>${fifthsOf(key)}</fifths><mode>${isMinorKey(key) ? 'minor' : 'major'}</mode></key>` +
  `${time(meter)}<clef><sign>G</sign><line>2</line></clef>${transposition(part)}</attributes>`;

function writeMeasures(song, part) {
  const meters = timeSigsOf(song).map(meterOf);
  const sounding = soundingChords(song);
  const barLines = barLinesOf(song.measures);
  const codaLanding = song.measures.findLastIndex(({ coda }) => coda);
  const fifths = fifthsOf(song.key);
  let systemStart = 0;

  function* setting(measure, index) {
    const [meter, before] = [meters[index], meters[index - 1]];
    const isSection = measure.sectionLabel || index === codaLanding;
    if (index > 0 && (isSection || index - systemStart === MEASURES_IN_SYSTEM)) {
      systemStart = index;
      yield '<print new-system="yes"/>';
    }
    yield barLines[index].left;
    if (index === 0) {
      yield openingAttributes(song.key, meter, part);
      yield styleDirection(song.styleLabel || styleById(song.styleId).name);
    } else if (meter !== before) {
      yield `<attributes>${time(meter)}</attributes>`;
    }
    if (meter.isCompound !== before?.isCompound) yield tempoDirection(song.tempo, meter);
  }

  return song.measures.map((measure, index) => {
    const elements = [
      ...setting(measure, index),
      ...openingDirections(measure, index === codaLanding),
      ...slashesWithChords(measure, sounding[index], meters[index], fifths),
      ...closingDirections(measure, index === codaLanding),
      barLines[index].right,
    ];
    return `<measure number="${index + 1}">\n${elements.filter(Boolean).join('\n')}\n</measure>`;
  });
}

/**
 * A MusicXML 4.0 lead sheet in slash notation, for a band that sounds in `key`.
 * @param {{key?: string, part?: string, partName?: string}} options `part` is the key of the
 *   instrument that reads it.
 */
export function writeMusicXml(song, { key = song.key, part = 'C', partName = '' } = {}) {
  const measures = writeMeasures(
    transposeSong(song, displayedKey(key, { instrument: part })),
    part
  );
  const composer = song.composer && `<creator type="composer">${xmlText(song.composer)}</creator>`;
  return `${PROLOGUE}
<score-partwise version="4.0">
<work><work-title>${xmlText(song.title)}</work-title></work>
<identification>${composer}<encoding><software>Shedbook</software>
<supports element="print" attribute="new-system" type="yes" value="yes"/></encoding></identification>
<part-list><score-part id="P1"><part-name print-object="no">${xmlText(partName)}</part-name>
<score-instrument id="I1"><instrument-name>${xmlText(partName)}</instrument-name></score-instrument>
</score-part></part-list>
<part id="P1">
${measures.join('\n')}
</part>
</score-partwise>
`;
}
