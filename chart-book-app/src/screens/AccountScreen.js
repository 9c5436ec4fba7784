import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountDetails from '../components/backup/AccountDetails.js';
import AccountForm from '../components/backup/AccountForm.js';
import RecoveryCode from '../components/backup/RecoveryCode.js';
import BackHeader from '../components/common/BackHeader.js';
import Page from '../components/common/Page.js';
import PageScroll from '../components/common/PageScroll.js';
import { useBackup } from '../stores/hooks.js';

export default function AccountScreen() {
  const { t } = useTranslation();
  const session = useBackup((state) => state.session);
  const recoveryCode = useBackup((state) => state.recoveryCode);
  const [form, setForm] = useState('signIn');
  if (session && form !== 'signIn') setForm('signIn');

  return (
    <Page>
      <BackHeader title={t(session ? 'backup.account.title' : `backup.forms.${form}.title`)} />
      <PageScroll>
        {session === null && <AccountForm form={form} onChangeForm={setForm} />}
        {recoveryCode && <RecoveryCode code={recoveryCode} />}
        {session && !recoveryCode && <AccountDetails session={session} />}
      </PageScroll>
    </Page>
  );
}
