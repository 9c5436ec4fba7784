import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import SafetyCopyOffer from '../components/backup/SafetyCopyOffer.js';
import { CHART_FONTS } from '../components/chart/chartFonts.js';
import Trouble from '../components/common/Trouble.js';
import { colors } from '../constants/look.js';
import { useStartup } from '../stores/hooks.js';
import ScreenStack from './ScreenStack.js';

/** Holds the screens back until the book is read, so that none mistakes it for an empty one. */
export default function StartupGate() {
  const { t } = useTranslation();
  const status = useStartup((state) => state.status);
  const openBook = useStartup((state) => state.openBook);
  const [hasFonts, fontError] = useFonts(CHART_FONTS);

  useEffect(() => {
    openBook();
  }, [openBook]);

  if (status === 'loading' || !(hasFonts || fontError)) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.violetText}
        style={styles.waiting}
      />
    );
  }
  if (status === 'ready') return <ScreenStack />;
  return (
    <Trouble kind={status} onRetry={openBook}>
      {status === 'unreadable' && <SafetyCopyOffer />}
    </Trouble>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1 },
});
