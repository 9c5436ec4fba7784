import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';

/** Rows set close together, for a Sheet. */
export default function Rows({ children }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
