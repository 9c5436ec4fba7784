import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/look.js';
import Row from './Row.js';

/** The whole row is the switch, so it is easy to hit and a screen reader meets it once. */
export default function SwitchRow({ value, onChange, ...rest }) {
  return (
    <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View style={[styles.groove, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  groove: {
    width: 44,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.strongBorder,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.violet },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.text },
});
