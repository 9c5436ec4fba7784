import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/hooks.js';
import SwitchRow from '../common/SwitchRow.js';

export default function PreferenceSwitch({ field, icon }) {
  const { t } = useTranslation();
  const value = usePreferences((state) => state[field]);
  const changePreferences = usePreferences((state) => state.change);
  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.${field}.label`)}
      detail={t(`settings.${field}.detail`)}
      value={value}
      onChange={(isOn) => changePreferences({ [field]: isOn })}
    />
  );
}
