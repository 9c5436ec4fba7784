import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors } from '../../constants/look.js';
import { LIMITS } from '../../music/limits.js';
import { useImporting, useServices } from '../../stores/hooks.js';
import ActionCard from '../common/ActionCard.js';
import BackHeader from '../common/BackHeader.js';
import Button from '../common/Button.js';
import Field from '../common/Field.js';
import PageScroll from '../common/PageScroll.js';
import ImportFailures from './ImportFailures.js';
import ImportHelp from './ImportHelp.js';
import ReadingProgress from './ReadingProgress.js';

// A text input blocks the UI thread while it lays out a whole playlist, so longer text bypasses it.
const MAX_FIELD_LENGTH = 20000;

/** `text` is the content of the text field, which the screen retains during the preview. */
export default function ImportInput({ text, onChangeText }) {
  const { t } = useTranslation();
  const { clipboard, documents, incoming } = useServices();
  const isReading = useImporting((state) => state.phase === 'reading');
  const failures = useImporting((state) => state.failures);
  const loadInput = useImporting((state) => state.loadInput);
  const scrollRef = useRef(null);

  useEffect(() => {
    if (failures.length > 0) scrollRef.current?.scrollTo({ y: 0 });
  }, [failures]);

  async function handlePaste() {
    const clipboardText = await clipboard.readText();
    loadInput(clipboardText ? { text: clipboardText } : { failure: 'emptyClipboard' });
  }

  async function handlePickFile() {
    const input = await documents
      .pickText({ maxBytes: LIMITS.importBytes })
      .catch(() => ({ failure: 'unreadable' }));
    if (input) loadInput(input);
  }

  function handleChangeText(nextText) {
    if (nextText.length > MAX_FIELD_LENGTH) loadInput({ text: nextText });
    else onChangeText(nextText);
  }

  function handlePreview() {
    Keyboard.dismiss();
    loadInput({ text });
  }

  return (
    <>
      <BackHeader title={t('importing.title')} subtitle={t('importing.subtitle')} />
      {isReading ? (
        <ReadingProgress />
      ) : (
        <PageScroll ref={scrollRef}>
          <ImportFailures />
          <ActionCard
            icon={ClipboardPaste}
            label={t('importing.paste.label')}
            detail={t('importing.paste.detail')}
            onPress={handlePaste}
          />
          <ActionCard
            icon={FolderOpen}
            color={colors.teal}
            label={t('importing.file.label')}
            detail={t(
              incoming.supportsDrop ? 'importing.file.dropDetail' : 'importing.file.detail'
            )}
            onPress={handlePickFile}
          />
          <Field
            multiline
            label={t('importing.field.label')}
            placeholder={t('importing.field.placeholder')}
            value={text}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            inputStyle={styles.input}
            onChangeText={handleChangeText}
          />
          <Button label={t('importing.preview')} disabled={!text.trim()} onPress={handlePreview} />
          <ImportHelp />
        </PageScroll>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 112, textAlignVertical: 'top' },
});
