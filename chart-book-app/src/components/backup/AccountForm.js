import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCredentials } from '../../stores/backup/credentials.js';
import { useAccountCall } from '../../stores/backup/useAccountCall.js';
import { useBackup, usePreferences, useServices } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Button from '../common/Button.js';
import { useGoBack } from '../common/useGoBack.js';
import AccountFields from './AccountFields.js';
import BackupHero from './BackupHero.js';
import ButtonRow from './ButtonRow.js';
import FailureBanner from './FailureBanner.js';

const FORM_ICONS = { signIn: CloudUpload, signUp: UserRoundPlus, recover: KeyRound };
const OTHER_FORMS = { signIn: ['signUp', 'recover'], signUp: ['signIn'], recover: ['signIn'] };

/** `form` is `signIn`, `signUp` or `recover`. What was typed stays when it changes. */
export default function AccountForm({ form, onChangeForm }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { defaultServer } = useServices();
  const lastAccount = usePreferences((state) => state.backupAccount);
  const wasSignedOut = useBackup((state) => state.wasSignedOut);
  const blank = { address: defaultServer ?? '', email: '', recoveryCode: '', password: '' };
  const [typed, setTyped] = useState({ ...blank, ...lastAccount });
  const [showsServer, setShowsServer] = useState(typed.address !== defaultServer);
  const [problems, setProblems] = useState({});
  // After the other forms the screen stays open, to show the recovery code.
  const onSuccess = form === 'signIn' ? goBack : undefined;
  const { call, error, isPending } = useAccountCall(form, onSuccess);

  function handleChange(name, text) {
    setTyped((before) => ({ ...before, [name]: text }));
    setProblems((before) => ({ ...before, [name]: undefined }));
  }

  function handleSubmit() {
    const { fields, problems: found = {} } = readCredentials(form, typed);
    setProblems(found);
    if (fields) call(fields);
  }

  function handleChangeForm(other) {
    setProblems({});
    onChangeForm(other);
  }

  const link = (label, onPress) => ({ label, kind: 'plain', onPress });
  const links = OTHER_FORMS[form].map((other) =>
    link(t(`backup.forms.${other}.link`), () => handleChangeForm(other))
  );
  if (!showsServer) links.push(link(t('backup.fields.ownServer'), () => setShowsServer(true)));

  return (
    <>
      {wasSignedOut && form === 'signIn' ? (
        <Banner message={t('backup.failures.signedOut')} />
      ) : (
        <BackupHero
          icon={FORM_ICONS[form]}
          title={t(`backup.forms.${form}.headline`)}
          lines={[t(`backup.forms.${form}.note`)]}
        />
      )}
      <AccountFields
        form={form}
        typed={typed}
        problems={problems}
        showsServer={showsServer}
        onChange={handleChange}
        onSubmit={handleSubmit}
      />
      {error && <FailureBanner failure={error} onRetry={handleSubmit} />}
      <Button label={t(`backup.forms.${form}.title`)} busy={isPending} onPress={handleSubmit} />
      <ButtonRow buttons={links} disabled={isPending} />
    </>
  );
}
