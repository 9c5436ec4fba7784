import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/look.js';
import { SONG_FORMS, isBlankChart, applyForm } from '../../music/chart/edit/forms.js';
import { useEditor } from '../../stores/hooks.js';
import Button from '../common/Button.js';

/** Form templates, rendered only while the chart is blank. */
export default function FormChooser() {
  const { t } = useTranslation();
  const isBlank = useEditor((state) => isBlankChart(state.draft.song));
  const applyEdit = useEditor((state) => state.applyEdit);
  if (!isBlank) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('editor.forms.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.forms}
    >
      {SONG_FORMS.map((form) => (
        <Button
          key={form}
          kind="secondary"
          label={t(`editor.forms.${form}`)}
          onPress={() => applyEdit((draft) => applyForm(draft, form))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  forms: { flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.sm },
});
