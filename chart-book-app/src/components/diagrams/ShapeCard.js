import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/look.js';
import ChordSymbol from '../chart/ChordSymbol.js';
import { spokenChord } from '../chart/spokenChord.js';
import Touchable from '../common/Touchable.js';
import FretDiagram from './FretDiagram.js';
import KeyboardDiagram from './KeyboardDiagram.js';
import { spokenShape } from './wording.js';

const EDGE = 3;
const SYMBOL_SHARE = 0.19;

export const cardWidth = (instrument, height) =>
  Math.round(height * (instrument === 'piano' ? 1.3 : 0.8));

const keyMarks = ({ keys, fingers, leftHandKeys = 0 }, color) =>
  keys.map((pitch, place) => ({
    pitch,
    label: fingers[place],
    color: place < leftHandKeys ? colors.gold : color,
    hasDot: true,
  }));

/** One way to play a chord, under its symbol. With `chosen` given it is one of a set of choices. */
export default function ShapeCard({ chord, shape, instrument, height, chosen, sounding, onPress }) {
  const { t } = useTranslation();
  const width = cardWidth(instrument, height);
  const symbolSize = Math.round(height * SYMBOL_SHARE);
  const room = { width: width - 2 * EDGE, height: height - 1.2 * symbolSize - 3 * EDGE };
  return (
    <Touchable
      label={t('learn.spoken.shape', {
        chord: spokenChord(chord, t),
        instrument: t(`learn.instruments.${instrument}`),
        shape: spokenShape(shape, chord, t),
      })}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-current={sounding}
      onPress={onPress}
      style={[styles.card, { width, height }, chosen && styles.chosen, sounding && styles.sounding]}
    >
      <View aria-hidden style={styles.picture}>
        <ChordSymbol chord={chord} size={symbolSize} maxWidth={room.width} />
        {shape.keys ? (
          <KeyboardDiagram
            marks={keyMarks(shape, sounding ? colors.teal : colors.violetText)}
            width={room.width - 2 * EDGE}
            height={room.height}
          />
        ) : (
          <FretDiagram shape={shape} color={sounding ? colors.teal : colors.text} {...room} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    borderRadius: radius.listRow,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.violetText, backgroundColor: colors.violetTile },
  sounding: { borderColor: colors.teal },
  picture: { alignItems: 'center', pointerEvents: 'none', userSelect: 'none' },
});
