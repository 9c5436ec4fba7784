import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import Words from '../common/Words.js';

/** A part of the answer, with `aside` at the right of its title. */
export default function LookupSection({ title, aside, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Words look="subheading" role="heading" aria-level={3}>
          {title}
        </Words>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
