import assert from 'node:assert/strict';
import { decodePackets } from './aacDecoder.js';

const BOX_HEADER_BYTES = 8;
const SAMPLE_TABLE_PATH = 'moov/trak/mdia/minf/stbl';

/** The bodies of the boxes in `parent`, by type. Throws unless their sizes add up to its size. */
function parseBoxes(parent) {
  const boxes = new Map();
  let offset = 0;
  while (offset < parent.length) {
    const size = parent.readUInt32BE(offset);
    const type = parent.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    assert.ok(size >= BOX_HEADER_BYTES, `Box "${type}" has the invalid size ${size}`);
    boxes.set(type, parent.subarray(offset + BOX_HEADER_BYTES, offset + size));
    offset += size;
  }
  assert.equal(offset, parent.length, 'The last box overruns its parent');
  return boxes;
}

/** The body of the box at `path`, such as `moov/trak`, in the Buffer `file`. */
export const findBox = (file, path) =>
  path.split('/').reduce((parent, type) => parseBoxes(parent).get(type), file);

/** Locates each packet through the sample table, as a player does. */
export function readPackets(file) {
  const sizeTable = findBox(file, `${SAMPLE_TABLE_PATH}/stsz`);
  const chunkOffsets = findBox(file, `${SAMPLE_TABLE_PATH}/stco`);
  const packetsPerChunk = findBox(file, `${SAMPLE_TABLE_PATH}/stsc`).readUInt32BE(12);
  const packetCount = sizeTable.readUInt32BE(8);
  const packets = [];
  let offset;
  for (let index = 0; index < packetCount; index++) {
    const chunkIndex = index / packetsPerChunk;
    if (Number.isInteger(chunkIndex)) offset = chunkOffsets.readUInt32BE(8 + 4 * chunkIndex);
    const size = sizeTable.readUInt32BE(12 + 4 * index);
    packets.push(file.subarray(offset, offset + size));
    offset += size;
  }
  return packets;
}

/** Decodes `file` to interleaved stereo and applies its edit list. */
export function decodeM4a(file) {
  const editList = findBox(file, 'moov/trak/edts/elst');
  const frameCount = editList.readUInt32BE(8);
  const startFrame = editList.readUInt32BE(12);
  return decodePackets(readPackets(file)).subarray(2 * startFrame, 2 * (startFrame + frameCount));
}
