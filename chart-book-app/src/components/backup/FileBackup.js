import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/look.js';
import { LIMITS } from '../../music/limits.js';
import { useBackupJob } from '../../stores/backup/useBackupJob.js';
import { useServices } from '../../stores/hooks.js';
import Group from '../common/Group.js';
import Row from '../common/Row.js';
import JobResult from './JobResult.js';

export default function FileBackup() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { latest, isRunning, start } = useBackupJob('file');

  async function handleRestore() {
    const picked = await documents
      .pickText({ maxBytes: LIMITS.bookFileBytes })
      .catch(() => ({ failure: 'unreadable' }));
    if (picked) start({ name: 'restoreFile', input: picked });
  }

  return (
    <Group title={t('backup.file.title')} note={t('backup.file.note')}>
      <Row
        icon={FileDown}
        label={t('backup.file.save')}
        disabled={isRunning}
        onPress={() => start({ name: 'saveFile', input: t('backup.file.name') })}
      />
      <Row
        icon={FolderOpen}
        label={t('backup.file.restore')}
        disabled={isRunning}
        onPress={handleRestore}
      />
      {isRunning && <ActivityIndicator aria-label={t('common.loading')} color={colors.teal} />}
      {latest && !isRunning && <JobResult job={latest} onStart={start} />}
    </Group>
  );
}
