import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { transposeDraft, setDetails } from '../../music/chart/edit/measures.js';
import { hasChords } from '../../music/chart/song.js';
import {
  MAJOR_KEYS,
  MINOR_KEYS,
  isMinorKey,
  keyDistance,
  printedKey,
} from '../../music/theory/keys.js';
import { useEditor } from '../../stores/hooks.js';
import ChipGroup from '../common/ChipGroup.js';
import Dialog from '../common/Dialog.js';
import KeyGrid from '../common/KeyGrid.js';
import Rows from '../common/Rows.js';
import Words from '../common/Words.js';

export default function KeyChooser() {
  const { t } = useTranslation();
  const song = useEditor((state) => state.draft.song);
  const applyEdit = useEditor((state) => state.applyEdit);
  const [pendingKey, setPendingKey] = useState(null);

  function applyKeyEdit(change) {
    applyEdit(change);
    setPendingKey(null);
  }

  const renameKey = (key) => applyKeyEdit((draft) => setDetails(draft, { key }));
  const handleMode = (isMinor) =>
    renameKey((isMinor ? MINOR_KEYS : MAJOR_KEYS)[keyDistance('C', song.key)]);

  function handleKey(key) {
    if (key === song.key) return;
    if (hasChords(song)) setPendingKey(key);
    else renameKey(key);
  }

  return (
    <Rows>
      <View style={styles.head}>
        <Words look="secondary">{t('editor.key')}</Words>
        <ChipGroup
          label={t('editor.mode')}
          options={[
            { value: false, label: t('editor.major') },
            { value: true, label: t('editor.minor') },
          ]}
          value={isMinorKey(song.key)}
          onChange={handleMode}
        />
      </View>
      <KeyGrid label={t('editor.key')} value={song.key} onChange={handleKey} />
      {pendingKey && (
        <Dialog
          title={t('editor.keyChange.title', { key: printedKey(pendingKey) })}
          message={t('editor.keyChange.message', {
            from: printedKey(song.key),
            to: printedKey(pendingKey),
          })}
          actions={[
            {
              label: t('editor.keyChange.rename'),
              kind: 'secondary',
              onPress: () => renameKey(pendingKey),
            },
            {
              label: t('editor.keyChange.move'),
              onPress: () => applyKeyEdit((draft) => transposeDraft(draft, pendingKey)),
            },
          ]}
          onClose={() => setPendingKey(null)}
        />
      )}
    </Rows>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
