import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/look.js';
import ChordSymbol from '../chart/ChordSymbol.js';
import Touchable from '../common/Touchable.js';

/** A pressable card headed by the symbol of `chord`. With `chosen` given it is a radio button. */
export default function CardFrame({ chord, layout, label, chosen, sounding, onPress, children }) {
  const { width, height, symbolSize, content } = layout;
  return (
    <Touchable
      label={label}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      aria-current={sounding}
      onPress={onPress}
      style={[styles.card, { width, height }, chosen && styles.chosen, sounding && styles.sounding]}
    >
      <View aria-hidden style={styles.content}>
        <ChordSymbol chord={chord} size={symbolSize} maxWidth={content.width} />
        {children}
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
  content: { alignItems: 'center', pointerEvents: 'none', userSelect: 'none' },
});
