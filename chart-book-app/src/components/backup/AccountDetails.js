import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackup } from '../../stores/hooks.js';
import Group from '../common/Group.js';
import Row from '../common/Row.js';
import BackupHero from './BackupHero.js';
import DeleteAccountDialog from './DeleteAccountDialog.js';
import RecordingQuota from './RecordingQuota.js';

export default function AccountDetails({ session }) {
  const { t } = useTranslation();
  const signOut = useBackup((state) => state.signOut);
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <BackupHero
        icon={UserRoundCheck}
        title={session.email}
        lines={[t('backup.account.signedInTo', { address: session.address })]}
      />
      <RecordingQuota session={session} />
      <Group>
        <Row
          icon={LogOut}
          label={t('backup.account.signOut')}
          detail={t('backup.account.signOutDetail')}
          onPress={signOut}
        />
        <Row
          danger
          icon={UserRoundX}
          label={t('backup.account.delete')}
          detail={t('backup.account.deleteDetail')}
          onPress={() => setDeleting(true)}
        />
        {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
      </Group>
    </>
  );
}
