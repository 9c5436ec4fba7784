import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/hooks.js';

export function useLastBackupText() {
  const { t } = useTranslation();
  const time = usePreferences((state) => state.lastBackupAt);
  return time ? t('backup.lastBackup', { date: new Date(time) }) : t('backup.noBackup');
}
