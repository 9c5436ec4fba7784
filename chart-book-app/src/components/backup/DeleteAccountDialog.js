import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountCall } from '../../stores/backup/useAccountCall.js';
import Dialog from '../common/Dialog.js';
import PasswordField from './PasswordField.js';
import { useFailureText } from './useFailureText.js';

export default function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  const [password, setPassword] = useState('');
  const { call, error, isPending } = useAccountCall('deleteAccount');
  const handleDelete = () => password && call(password);
  const action = { label: t('common.delete'), kind: 'danger', onPress: handleDelete };

  return (
    <Dialog
      title={t('backup.account.deleteTitle')}
      message={t('backup.account.deleteMessage')}
      actions={[{ ...action, busy: isPending, disabled: !password }]}
      onClose={onClose}
    >
      <PasswordField
        autoFocus
        value={password}
        error={error && textOf(error)}
        onChangeText={setPassword}
        onSubmitEditing={handleDelete}
      />
    </Dialog>
  );
}
