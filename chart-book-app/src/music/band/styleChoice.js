import { styleById } from './styles.js';

/** What plays in place of a style whose pack is locked. Medium Swing stands in for the rest. */
const STAND_INS = {
  'hard-bop-shuffle': 'blues-shuffle',
  'modal-swing': 'medium-up-swing',
  'even-eighths-jazz': 'even-ballad',
  'double-time-ballad': 'jazz-ballad',
  'latin-and-swing': 'medium-up-swing',
  stride: 'two-feel-swing',
};

export const isStyleLocked = ({ addonId }, unlockedAddons) =>
  Boolean(addonId) && !unlockedAddons.includes(addonId);

/**
 * Settings that can be played now. A locked style gives way to the nearest free one and is named in
 * `lockedStyleId`. Nothing is stored, so the song gets its own style back with the pack.
 */
export function withUnlockedStyle(settings, unlockedAddons) {
  const style = styleById(settings.styleId);
  if (!isStyleLocked(style, unlockedAddons)) return settings;
  return { ...settings, styleId: styleById(STAND_INS[style.id]).id, lockedStyleId: style.id };
}

/**
 * The settings to change when `style` is picked. A tempo that the musician or the chart's writer
 * chose stays; one that is only the old style's usual tempo gives way to the new style's.
 */
export function styleChange({ styleId, lockedStyleId, tempo, isTempoChosen }, style) {
  const keepsTempo = isTempoChosen || tempo !== styleById(lockedStyleId ?? styleId).tempo;
  return keepsTempo
    ? { styleId: style.id, isTempoChosen: true }
    : { styleId: style.id, tempo: style.tempo };
}
