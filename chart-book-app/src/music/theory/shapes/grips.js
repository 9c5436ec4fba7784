import { mod12, pitchClass } from '../pitches.js';
import { MUTED, TUNINGS, matchesTones, transposeFrets } from './neck.js';

// What guitar teachers give first, as frets and then fingers, each with its bass on the lowest
// string played. They carry no names: a grip serves the chords whose notes it has.
const OPEN_GRIPS = [
  'x32010 032010, x02220 001230, 320003 210003, 022100 023100, xx0232 000132',
  'x02210 002310, 022000 023000, xx0231 000231, x02010 002010, 020000 020000, xx0211 000211',
  'x32310 032410, x02020 002030, 320001 320001, 020100 020100, xx0212 000213, x21202 021304',
  'x32000 032000, x02120 002130, 320002 320001, 021100 031200, xx0222 000111, xx3210 003210',
  'x32210 042310, x02222 001111, 320000 210000, 022120 023140, xx0202 000203',
  'x02212 002314, 022020 012030, xx0201 000201, xx0111 000111, xx0101 000102, xx0131 000131',
  'x33011 034011, x02230 001230, 3x0013 300014, 022200 023400, xx0233 000134',
  'x02030 002030, 020200 020300, xx0213 000213, x02200 001200, xx0230 000130',
  'x32030 021030, x02420 001320, 3x0203 200103, 022102 023104, 020102 020103',
  'x30013 030014, 300033 200034, xx3013 003014, 320033 210034, 302210 402310, x33211 034211',
  '022xxx 011000, x022xx 001100, xx023x 000130',
];

const MOVABLE_GRIPS = [
  // Barre chords on the sixth string, and the four-string F.
  '133211 134211, 133111 134111, 131211 131211, 131111 131111, 133311 123411, 131311 131411',
  '131213 131214, 131113 131114, 131212 141213, xx3211 003211',
  // Barre chords on the fifth string.
  'x13331 012341, x13321 013421, x13131 013141, x13121 013121, x13231 013241, x13341 012341',
  'x13311 013411, x13141 013141, x13333 013333, x13221 014231',
  // Grips on the fourth string.
  'xx3213 003214, xx4212 004213, xx3231 003241, xx1312 001312, xx1212 001324',
  // Power chords.
  '133xxx 134000, x133xx 013400',
  // Jazz grips on the sixth string.
  '1x221x 103420, 2x132x 201430, 2x122x 201340, 2x221x 203410, 2x121x 201310, 1x123x 102340',
  '1x122x 102340, 2x231x 203410, 3x331x 203410, 3x321x 304210',
  // Jazz grips on the fifth string.
  'x1212x 013240, x2313x 023140, x21222 021333, x2121x 021310, x2123x 021340, x3133x 021340',
  'x2132x 021430, x21122 021134, x11111 011111, x21221 021341, x21244 021344, x1232x 012430',
  'x21233 021344, x31213 031214, x43141 032141, x31332 031442',
];

const readGrips = (rows, source) =>
  rows
    .flatMap((row) => row.split(', '))
    .map((grip) => {
      const [frets, fingers] = grip
        .split(' ')
        .map((marks) => [...marks].map((mark) => (mark === 'x' ? MUTED : Number(mark))));
      const rootString = frets.findIndex((fret) => fret !== MUTED);
      return { frets, fingers, source, rootPitch: TUNINGS.guitar[rootString] + frets[rootString] };
    });

const GRIPS = [...readGrips(OPEN_GRIPS, 'openGrip'), ...readGrips(MOVABLE_GRIPS, 'movableGrip')];

/**
 * The grips on `bassNote` that sound `target`: the open ones, and each movable one at its lowest
 * position without an open string.
 */
export function findGrips(bassNote, target) {
  const bassPitchClass = pitchClass(bassNote);
  const shapes = [];
  for (const { frets, fingers, rootPitch, source } of GRIPS) {
    const fretOffset = mod12(bassPitchClass - rootPitch);
    if (source === 'openGrip' && fretOffset > 0) continue;
    if (matchesTones(frets, fretOffset, TUNINGS.guitar, target)) {
      shapes.push({ frets: transposeFrets(frets, fretOffset), fingers, source });
    }
  }
  return shapes;
}
