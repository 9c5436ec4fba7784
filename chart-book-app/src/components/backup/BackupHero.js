import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import Hero from '../common/Hero.js';
import Words from '../common/Words.js';
import { useIsNarrow } from './useIsNarrow.js';

/** The header card of the Backup and Account screens. Falsy `lines` are omitted. */
export default function BackupHero({ icon: Icon, title, lines }) {
  const isNarrow = useIsNarrow();
  return (
    <Hero style={styles.hero}>
      <View style={styles.texts}>
        <Words look="subheading">{title}</Words>
        {lines.filter(Boolean).map((line) => (
          <Words key={line} look="secondary" color={colors.text}>
            {line}
          </Words>
        ))}
      </View>
      <Icon color={colors.text} size={isNarrow ? 24 : 40} strokeWidth={1.5} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1, gap: 2 },
});
