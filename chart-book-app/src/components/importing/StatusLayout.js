import { StyleSheet, View } from 'react-native';
import EmptyState from '../common/EmptyState.js';

/** An EmptyState whose children stay in one column, also in landscape. */
export default function StatusLayout({ children, ...rest }) {
  return (
    <EmptyState {...rest}>
      <View style={styles.column}>{children}</View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, marginHorizontal: 'auto', gap: 12 },
});
