import { useIsFocused, useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupJob } from '../../stores/backup/useBackupJob.js';
import { useConnection } from '../../stores/backup/useConnection.js';
import { useBackup, useStores } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Row from '../common/Row.js';
import Words from '../common/Words.js';
import ButtonRow from './ButtonRow.js';
import JobProgress from './JobProgress.js';
import JobResult from './JobResult.js';
import { useIsNarrow } from './useIsNarrow.js';

/** The account, Backup now and Restore, and how the latest of them went. */
export default function ServerBackup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { backup } = useStores();
  const session = useBackup((state) => state.session);
  const { isOnline, isReachable } = useConnection(isFocused);
  const { latest, isRunning, start } = useBackupJob(session?.token ?? 'nobody');
  // Without their icons, the two buttons share one row on a small phone.
  const hasIcons = !useIsNarrow();
  const isConnected = isOnline && isReachable;

  useEffect(
    () =>
      backup.subscribe(({ wasSignedOut }, before) => {
        if (isFocused && wasSignedOut && !before.wasSignedOut) navigation.navigate('Account');
      }),
    [backup, isFocused, navigation]
  );

  const handleAccount = () => navigation.navigate('Account');
  const handleJob = (name) => (session ? () => start({ name }) : handleAccount);

  return (
    <>
      <Row
        leadsOn
        icon={UserRound}
        label={t(session ? 'backup.account.title' : 'backup.forms.signIn.title')}
        detail={session ? session.email : t('backup.account.purpose')}
        onPress={handleAccount}
      />
      <ButtonRow
        disabled={!isConnected || isRunning}
        buttons={[
          {
            label: t('backup.backUp'),
            icon: hasIcons && CloudUpload,
            onPress: handleJob('backUp'),
          },
          {
            label: t('backup.restore'),
            icon: hasIcons && CloudDownload,
            kind: 'secondary',
            onPress: handleJob('restore'),
          },
        ]}
      />
      {!isConnected && (
        <Banner isFailure message={t('backup.failures.unreachable')}>
          <Words look="secondary">{t(isOnline ? 'backup.serverSilent' : 'backup.offline')}</Words>
        </Banner>
      )}
      {isRunning && <JobProgress />}
      {latest && !isRunning && (
        <JobResult job={latest} hidesFailure={!isConnected} onStart={start} />
      )}
    </>
  );
}
