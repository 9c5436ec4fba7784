import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../common/Row.js';
import { useTakesOf } from './useTakesOf.js';

export default function RecordingsLink({ songId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useTakesOf(songId).length;

  return (
    <Row
      leadsOn
      label={t('takes.title')}
      value={count || undefined}
      style={style}
      onPress={() => navigation.navigate('Recordings', { songId })}
    />
  );
}
