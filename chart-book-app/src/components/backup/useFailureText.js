import { useTranslation } from 'react-i18next';
import { LIMITS, MEGABYTE } from '../../music/limits.js';
import { BackupFailure } from '../../services/server/failures.js';

/** Gives the words for a failure. A refusal that the app does not know shows the server's own. */
export function useFailureText() {
  const { t } = useTranslation();
  return (failure) => {
    if (!(failure instanceof BackupFailure)) return t('common.saveFailed');
    return t([`backup.failures.${failure.code}`, 'backup.failures.other'], {
      message: failure.message,
      songsMb: LIMITS.songBackupBytes / MEGABYTE,
      recordingMb: LIMITS.recordingUploadBytes / MEGABYTE,
      fileMb: LIMITS.bookFileBytes / MEGABYTE,
    });
  };
}
