import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { usePreferences, useSongs } from '../../stores/hooks.js';
import Hero from '../common/Hero.js';
import Words from '../common/Words.js';
import { useLastBackupText } from './useLastBackupText.js';

export default function BookStatus() {
  const { t } = useTranslation();
  const lastBackupAt = usePreferences((state) => state.lastBackupAt);
  const lastBackup = useLastBackupText();
  const entries = useSongs((state) => state.entries);
  const songs = [...entries.values()].filter((entry) => entry.record);
  const changed = lastBackupAt ? songs.filter((song) => song.updatedAt > lastBackupAt) : [];
  const Icon = lastBackupAt && !changed.length ? ShieldCheck : ShieldAlert;

  return (
    <Hero style={styles.status}>
      <View style={styles.texts}>
        <Words look="heading">{t('common.songs', { count: songs.length })}</Words>
        <Words look="secondary" color={colors.text}>
          {lastBackup}
        </Words>
        {changed.length > 0 && (
          <Words look="secondary" color={colors.text}>
            {t('backup.changedSince', { count: changed.length })}
          </Words>
        )}
      </View>
      <Icon color={colors.text} size={40} strokeWidth={1.5} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
