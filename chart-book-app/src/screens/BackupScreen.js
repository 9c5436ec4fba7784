import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import BookStatus from '../components/backup/BookStatus.js';
import FileBackup from '../components/backup/FileBackup.js';
import ServerBackup from '../components/backup/ServerBackup.js';
import BackHeader from '../components/common/BackHeader.js';
import Group from '../components/common/Group.js';
import Page from '../components/common/Page.js';
import PageScroll from '../components/common/PageScroll.js';
import SwitchRow from '../components/common/SwitchRow.js';
import { usePreferences } from '../stores/hooks.js';

export default function BackupScreen() {
  const { t } = useTranslation();
  const includesRecordings = usePreferences((state) => state.backUpRecordings);
  const change = usePreferences((state) => state.change);
  return (
    <Page>
      <BackHeader title={t('backup.title')} />
      <PageScroll>
        <BookStatus />
        <Group title={t('backup.online.title')} note={t('backup.online.note')}>
          <ServerBackup />
          <SwitchRow
            icon={Mic}
            label={t('backup.online.recordings')}
            detail={t('backup.online.recordingsDetail')}
            value={includesRecordings}
            onChange={(backUpRecordings) => change({ backUpRecordings })}
          />
        </Group>
        <FileBackup />
      </PageScroll>
    </Page>
  );
}
