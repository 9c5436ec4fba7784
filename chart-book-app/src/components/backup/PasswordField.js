import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../common/Field.js';
import IconButton from '../common/IconButton.js';

export default function PasswordField({ isNew, ...rest }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label={t('backup.fields.password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      accessory={
        <IconButton
          bare
          icon={isShown ? EyeOff : Eye}
          label={t(isShown ? 'backup.fields.hidePassword' : 'backup.fields.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...rest}
    />
  );
}
