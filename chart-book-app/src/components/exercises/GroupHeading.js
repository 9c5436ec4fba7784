import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import Words from '../common/Words.js';

export default function GroupHeading({ group }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Words look="subheading" role="heading" aria-level={2}>
        {t(`learn.exercises.groups.${group}.title`)}
      </Words>
      <Words look="small" color={colors.violetText}>
        {t(`learn.exercises.groups.${group}.level`)}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
