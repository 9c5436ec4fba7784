import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { getCursorTimeSig } from '../../music/chart/edit/draft.js';
import { writeMeasures } from '../../music/chart/edit/measures.js';
import { readTypedBars } from '../../music/formats/typedBars.js';
import { useEditor } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import Field from '../common/Field.js';

/** Text input for chords. Each change is applied to the draft; Enter commits the line. */
export default function TypingPad({ onDone }) {
  const { t } = useTranslation();
  const draft = useEditor((state) => state.draft);
  const applyEdit = useEditor((state) => state.applyEdit);
  // `baseDraft` is the draft before the line is applied, and `resultDraft` the draft after.
  const [input, setInput] = useState({});
  const line =
    input.resultDraft === draft
      ? input
      : { text: '', ...(input.failure && input), baseDraft: draft, resultDraft: draft };
  const isTokenIncomplete = !line.isSubmitted && line.text.endsWith(line.failure?.found);

  function handleChange(text) {
    const { baseDraft } = line;
    const { measures, failure } = readTypedBars(text, getCursorTimeSig(baseDraft));
    const resultDraft = failure
      ? draft
      : applyEdit(
          () => (measures.length ? writeMeasures(baseDraft, measures) : baseDraft),
          baseDraft
        );
    setInput({ text, failure, baseDraft, resultDraft });
  }

  function handleEnter() {
    if (!line.text) onDone();
    setInput(line.failure ? { ...line, isSubmitted: true } : {});
  }

  function handleKeyPress(event) {
    if (event.nativeEvent.key === 'Escape') onDone();
    // Only a browser's key events say whether Shift is down; phones report Enter as a submit.
    if (event.nativeEvent.key === 'Enter' && event.nativeEvent.shiftKey === false) {
      event.preventDefault();
      handleEnter();
    }
  }

  return (
    <View style={styles.pad}>
      <Field
        autoFocus
        multiline
        label={t('editor.typing.label', { bar: line.baseDraft.cursor.measure + 1 })}
        placeholder={t('editor.typing.example')}
        value={line.text}
        error={
          line.failure &&
          !isTokenIncomplete &&
          t(`editor.typing.failures.${line.failure.code}`, {
            ...line.failure,
            bar: line.baseDraft.cursor.measure + line.failure.bar,
          })
        }
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={handleChange}
        onKeyPress={handleKeyPress}
        onSubmitEditing={handleEnter}
        inputStyle={styles.input}
      />
      <View style={styles.buttons}>
        <Button
          kind="secondary"
          label={t('editor.typing.barLine')}
          onPress={() => handleChange(`${line.text.trimEnd()} | `)}
        />
        <Button
          icon={CornerDownLeft}
          label={t(line.text ? 'editor.typing.enter' : 'common.done')}
          onPress={handleEnter}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: space.sm, padding: space.xs },
  input: { maxHeight: 96 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
