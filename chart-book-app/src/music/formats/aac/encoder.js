import { createBitWriter } from './bitWriter.js';
import { createChannel } from './channel.js';
import { createFilterBank } from './filterBank.js';
import { PACKET_FRAMES, SHORT_LINES } from './layouts.js';
import { measureMasking } from './masking.js';
import { writePacket } from './packet.js';
import { quantise } from './quantise.js';
import { LARGEST_PACKET, createRateControl } from './rateControl.js';
import { createWindowSwitch } from './windowSwitch.js';

/** Decoded sound comes this late: one packet for the overlap, and one for looking ahead. */
export const PRIMING_FRAMES = 2 * PACKET_FRAMES;

/** The standard's AudioSpecificConfig: low complexity, 44.1 kHz, stereo. */
export const DECODER_CONFIG = [0x12, 0x10];

/** Transient detection for the next packet begins here, so no attack leaks into a start window. */
const START_WINDOW_END = (3 * PACKET_FRAMES + SHORT_LINES) / 2;

/** The band sits near the middle, so middle and side always cost less than left and right. */
function takeIn([{ samples: middle }, { samples: side }], stereo) {
  for (const samples of [middle, side])
    samples.copyWithin(0, PACKET_FRAMES).fill(0, PRIMING_FRAMES);
  for (let i = 0, at = PRIMING_FRAMES, end = stereo.length; i < end; i += 2, at++) {
    const left = stereo[i];
    const right = stereo[i + 1];
    middle[at] = left + right;
    side[at] = left - right;
  }
}

/** An AAC-LC encoder for 16-bit stereo at 44.1 kHz. */
export function createAacEncoder() {
  const channels = [createChannel(), createChannel()];
  const chooseWindows = createWindowSwitch();
  const analyse = createFilterBank();
  const fitPacket = createRateControl();
  const writer = createBitWriter(8 * LARGEST_PACKET);

  /** One packet for up to PACKET_FRAMES frames. Silence makes up any that are missing. */
  return function encode(stereo) {
    takeIn(channels, stereo);
    const windows = chooseWindows(channels[0].samples, START_WINDOW_END);
    for (const { samples, spectrum } of channels) analyse(samples, windows, spectrum);
    measureMasking(channels, windows.layout);
    return fitPacket((coarseness) => {
      for (const channel of channels) quantise(channel, windows.layout, coarseness);
      return writePacket(writer, channels, windows);
    });
  };
}
