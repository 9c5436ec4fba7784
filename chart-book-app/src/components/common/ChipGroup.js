import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import Chip from './Chip.js';

/** Picks one of `options`, each `{value, label, text?, icon?}`. It wraps unless it `scrolls`. */
export default function ChipGroup({ label, options, value, onChange, scrolls, style }) {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scrolls && styles.wrap, style]}>
      {options.map(({ value: option, ...chip }) => (
        <Chip
          key={String(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
          {...chip}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
