import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';

export const SHELF_CARD_HEIGHT = 128;

/**
 * A horizontal row of cards that scrolls to its start when `resetKey` changes. With a `label` it is
 * a radio group.
 */
export default function CardShelf({ label, resetKey, children }) {
  const scrollView = useRef(null);
  useEffect(() => {
    scrollView.current.scrollTo({ x: 0, animated: false });
  }, [resetKey]);

  return (
    <ScrollView
      ref={scrollView}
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
