// A reference decoder for the subset of AAC-LC (ISO/IEC 14496-3) that the encoder writes. It shares
// only the standard's tables with the encoder, and throws on any packet that is malformed.
import assert from 'node:assert/strict';
import { SCALE_CODEBOOK, SPECTRUM_CODEBOOKS } from '../../src/music/formats/aac/codebooks.js';
import { LONG_LAYOUT, SEQUENCES, SHORT_EDGES } from '../../src/music/formats/aac/layouts.js';

const LONG_LINES = 1024;
const SHORT_LINES = 128;
const SHORT_WINDOW_COUNT = 8;
const FIRST_SHORT_WINDOW_OFFSET = 448;

/** By codebook number: how many values one spectral line can take. */
const RADIXES = [0, 3, 3, 3, 3, 9, 9, 8, 8, 13, 13, 17];
const SIGNED_CODEBOOKS = [1, 2, 5, 6];
const FIRST_PAIR_CODEBOOK = 5;
const ESCAPE_VALUE = 16;
const MAX_ESCAPE_BITS = 12;

const COSINE_PERIOD = 8 * LONG_LINES;
const COSINES = Float64Array.from({ length: COSINE_PERIOD }, (_, i) =>
  Math.cos((2 * Math.PI * i) / COSINE_PERIOD)
);

/** Maps each code, prefixed with a 1 bit so that its length is part of the key, to its index. */
const createCodeTable = ({ codes, lengths }) =>
  new Map(codes.map((code, index) => [(1 << lengths[index]) + code, index]));

const SCALE_TABLE = createCodeTable(SCALE_CODEBOOK);
const SPECTRUM_TABLES = Object.fromEntries(
  Object.entries(SPECTRUM_CODEBOOKS).map(([number, codebook]) => [
    number,
    createCodeTable(codebook),
  ])
);

function createBitReader(bytes) {
  let position = 0;

  function readBits(bitCount) {
    assert.ok(position + bitCount <= 8 * bytes.length, 'Read past the end of the packet');
    let value = 0;
    for (let i = 0; i < bitCount; i++, position++) {
      value = 2 * value + ((bytes[position >> 3] >> (7 - (position & 7))) & 1);
    }
    return value;
  }

  function readCode(table) {
    let key = 1;
    while (!table.has(key)) key = 2 * key + readBits(1);
    return table.get(key);
  }

  const expectField = (name, bitCount, expected) =>
    assert.equal(readBits(bitCount), expected, name);

  return { readBits, readCode, expectField };
}

function readEscape(reader) {
  let bitCount = 4;
  while (reader.readBits(1)) bitCount++;
  assert.ok(bitCount <= MAX_ESCAPE_BITS, `Escape value of ${bitCount} bits exceeds 8191`);
  return 2 ** bitCount + reader.readBits(bitCount);
}

/** The two or four quantised values of one Huffman code. */
function readQuantisedValues(reader, codebook) {
  const radix = RADIXES[codebook];
  const index = reader.readCode(SPECTRUM_TABLES[codebook]);
  const exponents = codebook < FIRST_PAIR_CODEBOOK ? [3, 2, 1, 0] : [1, 0];
  const digits = exponents.map((exponent) => Math.floor(index / radix ** exponent) % radix);
  if (SIGNED_CODEBOOKS.includes(codebook)) return digits.map((digit) => digit - (radix >> 1));
  const signs = digits.map((digit) => (digit > 0 && reader.readBits(1) ? -1 : 1));
  return digits.map((digit, i) => signs[i] * (digit === ESCAPE_VALUE ? readEscape(reader) : digit));
}

/** The codebook number of each band in one window group. */
function readSections(reader, { isShort, bandCount }) {
  const lengthBits = isShort ? 3 : 5;
  const codebooks = [];
  while (codebooks.length < bandCount) {
    const codebook = reader.readBits(4);
    let runLength;
    do {
      runLength = reader.readBits(lengthBits);
      codebooks.push(...Array(runLength).fill(codebook));
    } while (runLength === 2 ** lengthBits - 1);
  }
  assert.equal(codebooks.length, bandCount, 'A section runs past the last band');
  return codebooks;
}

function readSpectrum(reader, windowInfo) {
  let scaleFactor = reader.readBits(8);
  const codedBands = windowInfo.groups
    .flatMap((group) =>
      readSections(reader, windowInfo).map((codebook, index) => ({ group, codebook, index }))
    )
    .filter(({ codebook }) => codebook !== 0);
  for (const band of codedBands) {
    scaleFactor += reader.readCode(SCALE_TABLE) - 60;
    band.stepSize = 2 ** ((scaleFactor - 100) / 4);
  }
  reader.expectField('pulse, TNS and gain control flags', 3, 0);

  const edges = windowInfo.isShort ? SHORT_EDGES : LONG_LAYOUT.edges;
  const spectrum = new Float64Array(LONG_LINES);
  for (const { group, codebook, index, stepSize } of codedBands) {
    for (const windowIndex of group) {
      let line = edges[index];
      while (line < edges[index + 1]) {
        for (const value of readQuantisedValues(reader, codebook)) {
          spectrum[SHORT_LINES * windowIndex + line] =
            value * Math.cbrt(Math.abs(value)) * stepSize;
          line++;
        }
      }
    }
  }
  return spectrum;
}

function readWindowInfo(reader) {
  reader.expectField('ics_reserved_bit', 1, 0);
  const sequence = reader.readBits(2);
  reader.expectField('window_shape', 1, 0);
  const isShort = sequence === SEQUENCES.short;
  const bandCount = reader.readBits(isShort ? 4 : 6);
  const groups = [[0]];
  if (isShort) {
    for (let windowIndex = 1; windowIndex < SHORT_WINDOW_COUNT; windowIndex++) {
      if (reader.readBits(1)) groups.at(-1).push(windowIndex);
      else groups.push([windowIndex]);
    }
  } else {
    reader.expectField('predictor_data_present', 1, 0);
  }
  return { sequence, isShort, bandCount, groups };
}

/** @returns {{sequence: number, mid: Float64Array, side: Float64Array}} The two spectra. */
export function parsePacket(packet) {
  const reader = createBitReader(packet);
  reader.expectField('ID_CPE', 3, 1);
  reader.expectField('element_instance_tag', 4, 0);
  reader.expectField('common_window', 1, 1);
  const windowInfo = readWindowInfo(reader);
  reader.expectField('ms_mask_present', 2, 2);
  const mid = readSpectrum(reader, windowInfo);
  const side = readSpectrum(reader, windowInfo);
  reader.expectField('ID_END', 3, 7);
  return { sequence: windowInfo.sequence, mid, side };
}

/** One value of a window half of `lineCount` frames, with a sine slope of `slopeFrames` centred. */
function getWindowValue(index, lineCount, slopeFrames) {
  const progress = (index + 0.5 - (lineCount - slopeFrames) / 2) / slopeFrames;
  return Math.sin((Math.PI / 2) * Math.min(1, Math.max(0, progress)));
}

/** Overlap-adds the windowed inverse MDCT of `spectrum`, computed from its definition. */
function addInverseMdct(output, spectrum, riseFrames, fallFrames) {
  const lineCount = spectrum.length;
  for (let i = 0; i < 2 * lineCount; i++) {
    const phaseStep = (2 * i + 1 + lineCount) * (LONG_LINES / lineCount);
    let sum = 0;
    for (let line = 0; line < lineCount; line++) {
      sum += spectrum[line] * COSINES[(phaseStep * (2 * line + 1)) & (COSINE_PERIOD - 1)];
    }
    const windowValue =
      i < lineCount
        ? getWindowValue(i, lineCount, riseFrames)
        : getWindowValue(2 * lineCount - 1 - i, lineCount, fallFrames);
    output[i] += (sum / lineCount) * windowValue;
  }
}

function synthesisePacket(output, spectrum, sequence) {
  if (sequence === SEQUENCES.short) {
    for (let offset = 0; offset < LONG_LINES; offset += SHORT_LINES) {
      const lines = spectrum.subarray(offset, offset + SHORT_LINES);
      const windowOutput = output.subarray(FIRST_SHORT_WINDOW_OFFSET + offset);
      addInverseMdct(windowOutput, lines, SHORT_LINES, SHORT_LINES);
    }
  } else {
    const riseFrames = sequence === SEQUENCES.stop ? SHORT_LINES : LONG_LINES;
    const fallFrames = sequence === SEQUENCES.start ? SHORT_LINES : LONG_LINES;
    addInverseMdct(output, spectrum, riseFrames, fallFrames);
  }
}

/** Interleaved stereo at 16-bit scale, including the encoder's priming frames. */
export function decodePackets(packets) {
  const frameCount = LONG_LINES * (packets.length + 1);
  const mid = new Float64Array(frameCount);
  const side = new Float64Array(frameCount);
  packets.map(parsePacket).forEach((packet, index) => {
    synthesisePacket(mid.subarray(LONG_LINES * index), packet.mid, packet.sequence);
    synthesisePacket(side.subarray(LONG_LINES * index), packet.side, packet.sequence);
  });
  const stereo = new Float32Array(2 * frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    stereo[2 * frame] = mid[frame] + side[frame];
    stereo[2 * frame + 1] = mid[frame] - side[frame];
  }
  return stereo;
}
