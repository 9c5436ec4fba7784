import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styleById } from '../../music/band/styles.js';
import { readRecordHeader } from '../../music/formats/record.js';
import KeyBadge from '../common/KeyBadge.js';
import ListCard from '../common/ListCard.js';

export default memo(function ExerciseCard({ exercise }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, styleId, key, tempo } = readRecordHeader(exercise.record);
  return (
    <ListCard
      title={title}
      detail={t('learn.exercises.detail', { style: styleById(styleId).name, tempo })}
      badge={<KeyBadge songKey={key} />}
      onPress={() => navigation.navigate('Chart', { songId: exercise.id })}
    />
  );
});
