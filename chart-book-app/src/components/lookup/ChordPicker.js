import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { MAJOR_KEYS, MINOR_KEYS, tonicOf } from '../../music/theory/keys.js';
import { pitchClass, printedNote } from '../../music/theory/pitches.js';
import { hasInterval } from '../../music/theory/scales/harmony.js';
import Button from '../common/Button.js';
import Chip from '../common/Chip.js';
import ChipGroup from '../common/ChipGroup.js';
import TileGrid from '../common/TileGrid.js';
import { qualityOptions } from './qualityOptions.js';
import QualitySheet from './QualitySheet.js';

const COMMONEST = ['', '-', '7', '-7', '^7', 'sus', '6', '9', 'add9', '-7b5', 'o7', '+'];

/** Each root under the name of its key, which gives D♭ major but C♯ minor. */
const rootsFor = (quality) =>
  (hasInterval({ quality }, '3m') ? MINOR_KEYS : MAJOR_KEYS).map(tonicOf);

export default function ChordPicker({ chord, onChange }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const rootAt = pitchClass(chord.root);
  const qualities = COMMONEST.includes(chord.quality) ? COMMONEST : [chord.quality, ...COMMONEST];

  function handleQuality(quality) {
    setShowsAll(false);
    onChange({ root: rootsFor(quality)[rootAt], quality });
  }

  return (
    <View style={styles.picker}>
      <TileGrid columns={6} label={t('learn.lookup.root')}>
        {rootsFor(chord.quality).map((root, place) => (
          <Chip
            key={place}
            label={printedNote(root)}
            chosen={place === rootAt}
            onPress={() => onChange({ root, quality: chord.quality })}
            style={styles.root}
          />
        ))}
      </TileGrid>
      <View style={styles.qualities}>
        <View style={styles.commonest}>
          <ChipGroup
            scrolls
            label={t('learn.lookup.quality')}
            options={qualityOptions(qualities, t)}
            value={chord.quality}
            onChange={handleQuality}
          />
        </View>
        <Button
          kind="secondary"
          text={t('learn.lookup.all')}
          label={t('learn.lookup.allQualities')}
          onPress={() => setShowsAll(true)}
        />
      </View>
      {showsAll && (
        <QualitySheet
          value={chord.quality}
          onChange={handleQuality}
          onClose={() => setShowsAll(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  root: { paddingHorizontal: 0 },
  qualities: { flexDirection: 'row', gap: space.sm },
  commonest: { flex: 1 },
});
