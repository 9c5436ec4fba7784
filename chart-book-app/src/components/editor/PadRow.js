import { StyleSheet, View } from 'react-native';

export default function PadRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
});
