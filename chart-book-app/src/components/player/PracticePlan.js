import { StyleSheet } from 'react-native';
import { colors } from '../../constants/look.js';
import Words from '../common/Words.js';

const LONGEST = 6;

/** The tempos or the keys in the order they will come, kept to a line so that nothing shifts. */
export default function PracticePlan({ values }) {
  const steps = [...new Set(values)];
  const shown =
    steps.length > LONGEST ? [...steps.slice(0, LONGEST - 2), '…', steps.at(-1)] : steps;
  return (
    <Words look="secondary" color={colors.teal} style={styles.plan}>
      {shown.join(' → ')}
    </Words>
  );
}

const styles = StyleSheet.create({
  plan: { textAlign: 'center' },
});
