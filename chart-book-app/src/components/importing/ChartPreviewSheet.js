import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/look.js';
import { styleById } from '../../music/band/styles.js';
import { readRecord } from '../../music/formats/record.js';
import { printedKey } from '../../music/theory/keys.js';
import { useImporting } from '../../stores/hooks.js';
import ChartView from '../chart/ChartView.js';
import ChipGroup from '../common/ChipGroup.js';
import Sheet from '../common/Sheet.js';

function describeSong({ composer, styleLabel, styleId, key, tempo }, chosenKey, t) {
  const parts = [
    composer,
    styleLabel || styleById(styleId).name,
    t('importing.chart.keyAndTempo', { key: printedKey(key), tempo }),
    chosenKey && t('importing.chart.chosenKey', { key: printedKey(chosenKey) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Shows a candidate's chart. If a stored duplicate differs, the user can switch between the two. */
export default function ChartPreviewSheet({ candidateId, onClose }) {
  const { t } = useTranslation();
  const candidate = useImporting((state) => state.candidates.find(({ id }) => id === candidateId));
  const duplicate = useImporting((state) => state.duplicates.get(candidateId));
  const [showsStored, setShowsStored] = useState(false);
  const incomingSong = useMemo(() => readRecord(candidate.record).song, [candidate]);
  // Undefined also for a stored record that cannot be parsed.
  const storedSong = useMemo(
    () => (duplicate?.isSameChart === false ? readRecord(duplicate.storedRecord).song : undefined),
    [duplicate]
  );
  const song = showsStored ? storedSong : incomingSong;
  const chosenKey = showsStored ? undefined : candidate.chosenKey;

  return (
    <Sheet
      holdsList
      title={song.title}
      subtitle={describeSong(song, chosenKey, t)}
      onClose={onClose}
    >
      {storedSong && (
        <ChipGroup
          label={t('importing.chart.version')}
          options={[
            { value: false, label: t('importing.chart.incoming') },
            { value: true, label: t('importing.chart.stored') },
          ]}
          value={showsStored}
          onChange={setShowsStored}
        />
      )}
      <View style={styles.chart}>
        <ChartView song={song} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chart: {
    flex: 1,
    marginHorizontal: -space.md,
    marginBottom: space.sm,
    overflow: 'hidden',
    borderRadius: radius.row,
  },
});
