import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/look.js';
import Words from '../common/Words.js';

/** What the colours of a diagram mean. The names are keys of `learn.legend`. */
export default function Legend({ colorsByName }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(colorsByName).map(([name, backgroundColor]) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <Words look="small">{t(`learn.legend.${name}`)}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingLeft: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
