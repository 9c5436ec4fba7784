import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import Stepper from '../common/Stepper.js';
import Words from '../common/Words.js';

/** A named Stepper on a row of its own. Children go under it. */
export default function StepperRow({ children, ...stepper }) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Words style={styles.label}>{stepper.label}</Words>
        <Stepper {...stepper} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
