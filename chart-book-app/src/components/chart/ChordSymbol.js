import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/look.js';
import { letterChord } from '../../music/chart/layout/chordLettering.js';
import { write } from '../../music/chart/layout/marks.js';
import { usePreferences } from '../../stores/hooks.js';
import Engraving from './Engraving.js';
import { spokenChord } from './spokenChord.js';

const EDGE = 1;

/** One chord as the chart engraves it, 1.2 times `size` high. It narrows to fit `maxWidth`. */
export default function ChordSymbol({
  chord,
  size = 24,
  color = colors.text,
  maxWidth = Infinity,
  numbersKey,
}) {
  const { t } = useTranslation();
  const spelling = usePreferences((state) => state.chordSpelling);
  const lettering = letterChord(chord, { spelling, numbersKey });
  if (!lettering.width) return null;
  const squeeze = Math.min(1, (maxWidth - 2 * EDGE) / (lettering.width * size));
  const mark = write(lettering, { x: EDGE, baseline: size * 0.98, size, squeeze });
  return (
    <View role="img" aria-label={spokenChord(chord, t, numbersKey)}>
      <Engraving
        marks={[mark]}
        inks={{ ink: color }}
        width={Math.ceil(mark.width) + 2 * EDGE}
        height={Math.ceil(size * 1.2)}
      />
    </View>
  );
}
