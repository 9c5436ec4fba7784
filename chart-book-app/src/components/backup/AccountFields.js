import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH } from '../../stores/backup/credentials.js';
import Field from '../common/Field.js';
import PasswordField from './PasswordField.js';

export default function AccountFields({ form, typed, problems, showsServer, onChange, onSubmit }) {
  const { t } = useTranslation();
  const emailInput = useRef(null);
  const codeInput = useRef(null);
  const passwordInput = useRef(null);

  const propsOf = (name) => ({
    label: t(`backup.fields.${name}`),
    value: typed[name],
    error: problems[name] && t(`backup.problems.${problems[name][0]}`, PASSWORD_LENGTH),
    autoCapitalize: 'none',
    autoCorrect: false,
    onChangeText: (text) => onChange(name, text),
  });
  const leadsOn = { returnKeyType: 'next', submitBehavior: 'submit' };

  return (
    <>
      {showsServer && (
        <Field
          {...propsOf('address')}
          {...leadsOn}
          inputMode="url"
          placeholder={t('backup.fields.addressExample')}
          hint={t('backup.fields.addressHint')}
          onSubmitEditing={() => emailInput.current.focus()}
        />
      )}
      <Field
        {...propsOf('email')}
        {...leadsOn}
        ref={emailInput}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => (codeInput.current ?? passwordInput.current).focus()}
      />
      {form === 'recover' && (
        <Field
          {...propsOf('recoveryCode')}
          {...leadsOn}
          ref={codeInput}
          autoCapitalize="characters"
          autoComplete="off"
          onSubmitEditing={() => passwordInput.current.focus()}
        />
      )}
      <PasswordField
        {...propsOf('password')}
        ref={passwordInput}
        isNew={form !== 'signIn'}
        label={t(form === 'recover' ? 'backup.fields.newPassword' : 'backup.fields.password')}
        hint={form !== 'signIn' && t('backup.fields.passwordHint', PASSWORD_LENGTH)}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
