import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAJOR_KEYS, MINOR_KEYS, tonicOf } from '../../music/theory/keys.js';
import { pitchClass, printedNote } from '../../music/theory/pitches.js';
import { hasInterval } from '../../music/theory/scales/harmony.js';
import Chip from '../common/Chip.js';
import ChipGroup from '../common/ChipGroup.js';
import TileGrid from '../common/TileGrid.js';
import { useScreenShape } from '../common/useScreenShape.js';
import QualityGroups from './QualityGroups.js';
import QualityRow from './QualityRow.js';

const MIN_GRID_SCREEN_WIDTH = 350;

/** Each root is spelled as its key is, which gives D♭ major but C♯ minor. */
const listRoots = (quality) =>
  (hasInterval({ quality }, '3m') ? MINOR_KEYS : MAJOR_KEYS).map(tonicOf);

export default function ChordPicker({ chord, onChange }) {
  const { t } = useTranslation();
  const { width, isWide, isShort } = useScreenShape();
  const rootIndex = pitchClass(chord.root);
  const roots = listRoots(chord.quality);
  const rootOptions = roots.map((root, index) => ({ value: index, label: printedNote(root) }));
  const QualityPicker = isWide && !isShort ? QualityGroups : QualityRow;

  const handleRoot = (index) => onChange({ root: roots[index], quality: chord.quality });
  const handleQuality = (quality) => onChange({ root: listRoots(quality)[rootIndex], quality });

  return (
    <View style={styles.picker}>
      {width < MIN_GRID_SCREEN_WIDTH ? (
        <ChipGroup
          scrolls
          label={t('learn.lookup.root')}
          options={rootOptions}
          value={rootIndex}
          onChange={handleRoot}
        />
      ) : (
        <TileGrid columns={6} label={t('learn.lookup.root')}>
          {rootOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              chosen={value === rootIndex}
              onPress={() => handleRoot(value)}
              style={styles.root}
            />
          ))}
        </TileGrid>
      )}
      <QualityPicker value={chord.quality} onChange={handleQuality} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  root: { paddingHorizontal: 0 },
});
