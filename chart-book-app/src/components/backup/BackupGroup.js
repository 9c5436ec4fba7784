import { useNavigation } from '@react-navigation/native';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useTranslation } from 'react-i18next';
import Group from '../common/Group.js';
import Row from '../common/Row.js';
import ServerBackup from './ServerBackup.js';
import { useLastBackupText } from './useLastBackupText.js';

export default function BackupGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackup = useLastBackupText();
  return (
    <Group title={t('backup.title')} note={lastBackup}>
      <ServerBackup />
      <Row
        leadsOn
        icon={FolderArchive}
        label={t('backup.more.label')}
        detail={t('backup.more.detail')}
        onPress={() => navigation.navigate('Backup')}
      />
    </Group>
  );
}
