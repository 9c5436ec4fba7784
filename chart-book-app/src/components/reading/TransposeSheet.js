import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { transposeSong } from '../../music/chart/song.js';
import { RANGES } from '../../music/limits.js';
import { keyDistance, printedKey, shiftKey } from '../../music/theory/keys.js';
import { useStores } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import KeyGrid from '../common/KeyGrid.js';
import Rows from '../common/Rows.js';
import Sheet from '../common/Sheet.js';
import SwitchRow from '../common/SwitchRow.js';
import StepperRow from '../player/StepperRow.js';

const SEMITONES_PER_OCTAVE = 12;

/** Formats `semitonesUp` (1 to 11) as the shorter interval, from `−5` to `+6`. */
function formatInterval(semitonesUp) {
  const semitonesDown = SEMITONES_PER_OCTAVE - semitonesUp;
  return semitonesDown < semitonesUp ? `−${semitonesDown}` : `+${semitonesUp}`;
}

/** Chooses the key that the band plays in. Where `playlist` pins the key, that pin is what changes. */
export default function TransposeSheet({ open, playlist, onClose }) {
  const { t } = useTranslation();
  const { songs, playlists, notices } = useStores();
  const [isSaving, setSaving] = useState(false);
  const { id, song, settings, soundingKey, displayKey, pinnedKey } = open;
  const isWrittenKey = (key) => keyDistance(song.key, key) === 0;
  const readingShift = keyDistance(soundingKey, displayKey);

  function handleKey(key) {
    if (pinnedKey) playlists.getState().pinKey(playlist.id, id, key);
    else open.changeSettings({ chosenKey: isWrittenKey(key) ? undefined : key });
  }

  async function handleSave() {
    setSaving(true);
    // Under a pin, the key chosen outside the playlist is another matter and stays.
    const stored = { id, settings: pinnedKey ? undefined : { chosenKey: undefined } };
    const isSaved = await songs.getState().saveSong(transposeSong(song, soundingKey), stored);
    if (!isSaved) return setSaving(false);
    notices.getState().show('chart.transpose.saved', { key: printedKey(soundingKey) });
    onClose();
  }

  function describeKey(key) {
    if (readingShift)
      return t('chart.transpose.youRead', { key: printedKey(shiftKey(key, readingShift)) });
    if (isWrittenKey(key)) return t('chart.transpose.original');
    return formatInterval(keyDistance(song.key, key));
  }

  const written = { key: printedKey(song.key), playlist: playlist?.name };
  return (
    <Sheet
      title={t('chart.transpose.title')}
      subtitle={t(pinnedKey ? 'chart.transpose.pinned' : 'chart.transpose.written', written)}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {!open.isExercise && (
            <Button
              kind="secondary"
              label={t('chart.transpose.save')}
              busy={isSaving}
              disabled={isWrittenKey(soundingKey)}
              onPress={handleSave}
              style={styles.action}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} style={styles.action} />
        </View>
      }
    >
      <KeyGrid
        label={t('chart.transpose.keys')}
        value={soundingKey}
        detailOf={describeKey}
        onChange={handleKey}
      />
      <Rows>
        <SwitchRow
          label={t('chart.transpose.numbers')}
          detail={t('chart.transpose.numbersDetail')}
          value={settings.numbers}
          onChange={(numbers) => open.changeSettings({ numbers })}
        />
        <StepperRow
          label={t('chart.transpose.capo')}
          value={settings.capo}
          text={settings.capo || t('chart.transpose.capoOff')}
          range={RANGES.capo}
          onChange={(capo) => open.changeSettings({ capo })}
        />
      </Rows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
