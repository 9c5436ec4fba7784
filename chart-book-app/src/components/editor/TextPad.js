import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { updateMeasure, getCursorMeasure } from '../../music/chart/edit/draft.js';
import { useEditor } from '../../stores/hooks.js';
import Field from '../common/Field.js';

export default function TextPad() {
  const { t } = useTranslation();
  const draft = useEditor((state) => state.draft);
  const applyEdit = useEditor((state) => state.applyEdit);

  const getFieldProps = (field) => ({
    label: t(`editor.texts.${field}`, { bar: draft.cursor.measure + 1 }),
    value: getCursorMeasure(draft)[field] ?? '',
    autoCapitalize: 'none',
    returnKeyType: 'done',
    onChangeText: (text) =>
      applyEdit((current) => updateMeasure(current, { [field]: text || undefined }), field),
  });

  return (
    <View style={styles.fields}>
      <Field {...getFieldProps('text')} />
      <View style={styles.row}>
        <Field style={styles.wide} {...getFieldProps('textAbove')} />
        <Field
          {...getFieldProps('sectionLabel')}
          maxLength={1}
          autoCapitalize="characters"
          style={styles.narrow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, padding: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
