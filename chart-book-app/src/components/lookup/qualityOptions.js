import { printedQuality } from '../../music/chart/layout/chordLettering.js';
import { spokenChord } from '../chart/spokenChord.js';

/** Qualities as the options of a ChipGroup, spelled in letters as a first songbook has them. */
export const qualityOptions = (qualities, t) =>
  qualities.map((quality) =>
    quality
      ? {
          value: quality,
          label: spokenChord({ quality }, t),
          text: printedQuality(quality, 'letters'),
        }
      : { value: quality, label: t('learn.lookup.majorTriad') }
  );
