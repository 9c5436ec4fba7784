import { SAMPLE_RATE } from '../sound/frames.js';
import { DECODER_CONFIG, PRIMING_FRAMES } from './aac/encoder.js';
import { PACKET_FRAMES } from './aac/layouts.js';
import { BIT_RATE, LARGEST_PACKET } from './aac/rateControl.js';
import { joinBytes, utf8 } from './bytes.js';

// The boxes of ISO/IEC 14496-12 and -14 for one AAC track. All times count frames.

const PACKETS_IN_CHUNK = 43;
const BOX_HEADER_BYTES = 8;
const TRACK_ID = 1;
const ONE = 0x10000;
const FULL_VOLUME = 0x01000000;
const UNIT_MATRIX = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const NO_LANGUAGE = 0x55c40000;

function words(values) {
  const view = new DataView(new ArrayBuffer(4 * values.length));
  for (let i = 0; i < values.length; i++) view.setUint32(4 * i, values[i]);
  return new Uint8Array(view.buffer);
}

const fourLetters = (name) => Array.from(name, (letter) => letter.charCodeAt(0));

const boxHeader = (type, size) => joinBytes([words([BOX_HEADER_BYTES + size]), fourLetters(type)]);

function box(type, ...parts) {
  const body = joinBytes(parts);
  return joinBytes([boxHeader(type, body.length), body]);
}

const table = (type, rows) => box(type, words([0, rows.length]), words(rows.flat()));

const handler = (kind, maker = '\0\0\0\0') =>
  box('hdlr', words([0, 0]), fourLetters(kind), fourLetters(maker), words([0, 0]), [0]);

function descriptor(tag, ...parts) {
  const body = joinBytes(parts);
  return joinBytes([[tag, body.length], body]);
}

function sampleDescription(peakBitRate) {
  const [MPEG4_AUDIO, AUDIO_STREAM] = [0x40, 0x15];
  const rates = words([(AUDIO_STREAM << 24) | LARGEST_PACKET, peakBitRate, BIT_RATE]);
  const decoder = descriptor(4, [MPEG4_AUDIO], rates, descriptor(5, DECODER_CONFIG));
  const stream = box('esds', words([0]), descriptor(3, [0, 0, 0], decoder, descriptor(6, [2])));
  const stereo16Bit = (2 << 16) | 16;
  const entry = box('mp4a', words([0, 1, 0, 0, stereo16Bit, 0, SAMPLE_RATE * ONE]), stream);
  return box('stsd', words([0, 1]), entry);
}

/** Runs of about a second, so that a player can seek without adding up every size. */
function chunksOf(sizes) {
  const chunks = [];
  let offset = m4aHeader(0).length;
  for (let first = 0; first < sizes.length; first += PACKETS_IN_CHUNK) {
    const packets = sizes.subarray(first, first + PACKETS_IN_CHUNK);
    const bytes = packets.reduce((sum, size) => sum + size);
    chunks.push({ offset, bytes, count: packets.length });
    offset += bytes;
  }
  return chunks;
}

function sampleTable(sizes, codedFrames) {
  const chunks = chunksOf(sizes);
  const runs = chunks.flatMap(({ count }, i) =>
    count === chunks[i - 1]?.count ? [] : [[i + 1, count, 1]]
  );
  const whole = sizes.length - 1;
  return box(
    'stbl',
    sampleDescription(chunks.reduce((peak, { bytes }) => Math.max(peak, 8 * bytes), BIT_RATE)),
    table('stts', [
      [whole, PACKET_FRAMES],
      [1, codedFrames - whole * PACKET_FRAMES],
    ]),
    table('stsc', runs),
    box('stsz', words([0, 0, sizes.length]), words(sizes)),
    table(
      'stco',
      chunks.map(({ offset }) => offset)
    ),
    // Each packet needs the one before. Unless told so, Apple's players assume their own priming.
    box('sgpd', words([1 << 24]), fourLetters('roll'), words([2, 1]), [0xff, 0xff]),
    box('sbgp', words([0]), fourLetters('roll'), words([1, sizes.length, 1]))
  );
}

function track(sizes, frameCount) {
  const codedFrames = PRIMING_FRAMES + frameCount;
  const isPlayed = 3;
  const inThisFile = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))));
  return box(
    'trak',
    box(
      'tkhd',
      words([isPlayed, 0, 0, TRACK_ID, 0, frameCount, 0, 0, 0, FULL_VOLUME, ...UNIT_MATRIX, 0, 0])
    ),
    box('edts', table('elst', [[frameCount, PRIMING_FRAMES, ONE]])),
    box(
      'mdia',
      box('mdhd', words([0, 0, 0, SAMPLE_RATE, codedFrames, NO_LANGUAGE])),
      handler('soun'),
      box('minf', box('smhd', words([0, 0])), inThisFile, sampleTable(sizes, codedFrames))
    )
  );
}

function titleTag(title) {
  const isText = 1;
  const name = box('©nam', box('data', words([isText, 0]), utf8(title)));
  return box('udta', box('meta', words([0]), handler('mdir', 'appl'), box('ilst', name)));
}

/** All that comes before `dataBytes` of packets. */
export function m4aHeader(dataBytes) {
  const brands = ['M4A ', '\0\0\0\0', 'M4A ', 'mp42', 'isom'].map(fourLetters);
  return joinBytes([box('ftyp', ...brands), boxHeader('mdat', dataBytes)]);
}

/** All that comes after the packets, whose `sizes` it lists. The priming is edited out. */
export function m4aIndex({ sizes, frameCount, title }) {
  const timing = [0, 0, 0, SAMPLE_RATE, frameCount, ONE, FULL_VOLUME, 0, 0];
  const header = words([...timing, ...UNIT_MATRIX, ...Array(6).fill(0), TRACK_ID + 1]);
  return box('moov', box('mvhd', header), track(sizes, frameCount), titleTag(title));
}
