import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';

export const SHELF_CARD_HEIGHT = 128;

/** A row of cards that scrolls sideways. With a `label` it is a group of choices. */
export default function CardShelf({ label, children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
    >
      <View role={label && 'radiogroup'} aria-label={label} style={styles.cards}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0 },
  cards: { flexDirection: 'row', gap: space.sm },
});
