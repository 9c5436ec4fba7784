import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, space } from '../../constants/look.js';
import { findExercise } from '../../music/chart/exercises.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';

/** What to practise, above an exercise's chart. It keeps to two lines until it is tapped. */
export default function ExerciseNote({ id }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const advice = t(`learn.exercises.advice.${findExercise(id).name}`);
  return (
    <Touchable
      label={advice}
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={styles.note}
    >
      <Lightbulb color={colors.gold} size={18} />
      <Words look="secondary" numberOfLines={isOpen ? undefined : 2} style={styles.advice}>
        {advice}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.page,
  },
  advice: { flex: 1 },
});
