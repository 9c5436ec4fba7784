import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '../../music/formats/failures.js';
import Words from '../common/Words.js';

export default function FailureItem({ failure, style }) {
  const { t } = useTranslation();
  return (
    <View accessible style={style}>
      <Words look="strong" numberOfLines={2}>
        {failure.title || t('importing.untitled')}
      </Words>
      <Words look="secondary">{failureText(failure, t)}</Words>
    </View>
  );
}
