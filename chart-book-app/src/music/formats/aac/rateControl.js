import { clamp } from '../../limits.js';
import { SAMPLE_RATE } from '../../sound/frames.js';
import { PACKET_FRAMES } from './layouts.js';

export const BIT_RATE = 192000;
/** The standard allows 6,144 bits for each channel. */
export const LARGEST_PACKET = 1536;

const MEAN_PACKET = Math.floor((BIT_RATE / 8) * (PACKET_FRAMES / SAMPLE_RATE));
/** The bytes kept in hand for hard packets. Twice as many can be saved up. */
const RESERVE = 8 * MEAN_PACKET;
/** About what a packet shrinks by for each unit of coarseness. */
const BYTES_PER_UNIT = 100;
const COARSENESS = { min: -4, max: 24 };
const FOLLOWING = 0.15;
const REPAYING = 1 / 16;

/** This many packets never take more bytes than this, so a file's size is known beforehand. */
export const mostBytes = (packetCount) => RESERVE + packetCount * MEAN_PACKET;

/** Holds the mean rate, and changes quality slowly so that a drum stroke can borrow bytes. */
export function createRateControl() {
  let coarseness = 6;
  let saved = RESERVE;

  /** @param {(coarseness: number) => Uint8Array} encodeAt Called again only if it overspends. */
  return function fitPacket(encodeAt) {
    const allowed = Math.min(LARGEST_PACKET, saved + MEAN_PACKET);
    let packet = encodeAt(coarseness);
    while (packet.length > allowed) {
      coarseness += 0.5 + (packet.length - allowed) / BYTES_PER_UNIT;
      packet = encodeAt(coarseness);
    }
    saved = Math.min(2 * RESERVE, saved + MEAN_PACKET - packet.length);
    const excess = packet.length - MEAN_PACKET - REPAYING * (saved - RESERVE);
    coarseness = clamp(coarseness + (FOLLOWING * excess) / BYTES_PER_UNIT, COARSENESS);
    return packet;
  };
}
