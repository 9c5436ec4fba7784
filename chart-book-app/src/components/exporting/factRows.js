import { soundsFor, styleById } from '../../music/band/styles.js';
import { MEGABYTE } from '../../music/limits.js';
import { printedKey } from '../../music/theory/keys.js';
import { AUDIO_FORMATS } from '../../services/exporting/audioExport.js';
import { playedSeconds } from '../../services/exporting/exporters.js';
import { clockTime } from '../../utils/clockTime.js';

export function lengthRow(format, seconds, t) {
  const length = clockTime(seconds);
  const audio = AUDIO_FORMATS[format];
  const megabytes = audio && Number(((seconds * audio.bytesPerSecond) / MEGABYTE).toPrecision(2));
  return [
    t('exporting.facts.length'),
    audio ? t('exporting.facts.lengthAndSize', { length, megabytes }) : length,
  ];
}

/** Everything that the player's settings will do to the file, so that none of it is a surprise. */
export function bandRows(format, item, t) {
  const { styleId, tempo, repeats, practice, mixer } = item.settings;
  const practised = [
    practice.tempoStep > 0 && t('exporting.facts.risingTempo'),
    practice.keyMode !== 'off' && t('exporting.facts.changingKey'),
  ];
  const mutedRoles = Object.keys(soundsFor(item.settings)).filter((role) => mixer[role].muted);
  const band = { style: styleById(styleId).name, key: printedKey(item.soundingKey) };
  return [
    [t('exporting.facts.band'), t('exporting.facts.bandValue', band)],
    [t('exporting.facts.tempo'), t('exporting.facts.tempoValue', { tempo, count: repeats })],
    [t('exporting.facts.muted'), mutedRoles.map((role) => t(`player.roles.${role}`)).join(' · ')],
    [t('exporting.facts.practice'), practised.filter(Boolean).join(' · ')],
    lengthRow(format, playedSeconds(item), t),
  ];
}
