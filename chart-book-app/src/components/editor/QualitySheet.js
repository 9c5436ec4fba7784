import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { setQuality } from '../../music/chart/edit/chordKeys.js';
import { QUALITIES, isFreeText } from '../../music/theory/qualities.js';
import { useEditor } from '../../stores/hooks.js';
import ChordSymbol from '../chart/ChordSymbol.js';
import { spokenChord } from '../chart/spokenChord.js';
import Field from '../common/Field.js';
import Sheet from '../common/Sheet.js';
import PadKey from './PadKey.js';
import { useChordEntry } from './useChordEntry.js';

export default function QualitySheet({ chord, onClose }) {
  const { t } = useTranslation();
  const applyEdit = useEditor((state) => state.applyEdit);
  const enterChordEdit = useChordEntry();

  function handleChoose(quality) {
    enterChordEdit(setQuality, quality);
    onClose();
  }

  const freeText = (
    <Field
      label={t('editor.qualities.other')}
      defaultValue={isFreeText(chord.quality) ? chord.quality : ''}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(text) => applyEdit((draft) => setQuality(draft, text.trim()), 'quality')}
      onSubmitEditing={onClose}
    />
  );

  return (
    <Sheet title={t('editor.qualities.title')} footer={freeText} onClose={onClose}>
      <View style={styles.grid}>
        {QUALITIES.map((quality) => (
          <View key={quality} style={styles.cell}>
            <PadKey
              label={spokenChord({ root: chord.root, quality }, t)}
              isActive={quality === chord.quality}
              onPress={() => handleChoose(quality)}
            >
              <ChordSymbol chord={{ root: chord.root, quality }} size={26} maxWidth={60} />
            </PadKey>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', height: space.xxl },
});
