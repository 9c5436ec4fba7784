import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { usePlaylists, usePreferences, useSongs } from '../../stores/hooks.js';
import BackupHero from './BackupHero.js';
import { useLastBackupText } from './useLastBackupText.js';

export default function BookStatus() {
  const { t } = useTranslation();
  const lastBackupAt = usePreferences((state) => state.lastBackupAt);
  const lastBackup = useLastBackupText();
  const songs = [...useSongs((state) => state.entries).values()].filter((entry) => entry.record);
  const playlists = usePlaylists((state) => state.list);

  const changes = Object.entries({ songs, playlists }).flatMap(([collection, items]) => {
    const count = lastBackupAt ? items.filter((item) => item.updatedAt > lastBackupAt).length : 0;
    return count ? [t(`backup.changedSince.${collection}`, { count })] : [];
  });

  return (
    <BackupHero
      icon={lastBackupAt && !changes.length ? ShieldCheck : ShieldAlert}
      title={t('common.songs', { count: songs.length })}
      lines={[lastBackup, ...changes]}
    />
  );
}
