export const HAND_FONT = 'MuseJazzText';
export const SIGN_FONT = 'Leland';

/** The major seventh's triangle in the hand font. */
export const TRIANGLE = '\ue18a';

/** HAND_FONT's chord circles, which are larger and rounder than its `°` and `ø`. */
export const DIMINISHED = '\ue18e';
export const HALF_DIMINISHED = '\ue18f';

/** SMuFL code points in the sign font. */
export const SIGNS = {
  segno: '\ue047',
  coda: '\ue048',
  fermata: '\ue4c0',
  repeatBar: '\ue500',
  repeatPair: '\ue501',
  slash: '\ue504',
  meterDigits: '\ue080\ue081\ue082\ue083\ue084\ue085\ue086\ue087\ue088\ue089',
};
