import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Page from '../components/common/Page.js';
import TabHeader from '../components/common/TabHeader.js';
import DiagramChoice from '../components/exercises/DiagramChoice.js';
import ExerciseCard from '../components/exercises/ExerciseCard.js';
import GroupHeading from '../components/exercises/GroupHeading.js';
import { space } from '../constants/look.js';
import { EXERCISES } from '../music/chart/exercises.js';

const drawExercise = ({ item, index }) => (
  <>
    {item.group !== EXERCISES[index - 1]?.group && <GroupHeading group={item.group} />}
    <ExerciseCard exercise={item} />
  </>
);

export default function ExercisesScreen() {
  const { t } = useTranslation();
  return (
    <Page openBottom>
      <TabHeader
        title={t('common.tabs.Exercises')}
        subtitle={t('learn.exercises.subtitle', { total: EXERCISES.length })}
      />
      <FlatList
        data={EXERCISES}
        renderItem={drawExercise}
        ListHeaderComponent={DiagramChoice}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md },
});
