import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton.js';
import { onBox } from './boxes.js';

export default function AddMeasureCell({ cell, color, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      bare
      icon={Plus}
      label={t('chart.addBar')}
      color={color}
      onPress={onPress}
      style={onBox(cell)}
    />
  );
}
