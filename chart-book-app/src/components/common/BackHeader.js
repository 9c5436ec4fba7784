import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import IconButton from './IconButton.js';
import { useGoBack } from './useGoBack.js';
import Words from './Words.js';

/** The head of a screen above the tabs. Its children are the actions at the right. */
export default function BackHeader({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton bare icon={ChevronLeft} label={t('common.back')} onPress={onBack ?? goBack} />
      <View style={styles.titles}>
        <Words look="heading" role="heading" color={colors.gold} numberOfLines={1}>
          {title}
        </Words>
        {subtitle ? (
          <Words look="secondary" numberOfLines={1}>
            {subtitle}
          </Words>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  titles: { flex: 1 },
});
