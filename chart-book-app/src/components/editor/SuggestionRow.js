import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../constants/look.js';
import { styleById } from '../../music/band/styles.js';
import { enterChord } from '../../music/chart/edit/chordKeys.js';
import { VISIBLE_SUGGESTION_COUNT, suggestChords } from '../../music/chart/edit/suggestions.js';
import { chordText } from '../../music/theory/chords.js';
import { useEditor } from '../../stores/hooks.js';
import ChordSymbol from '../chart/ChordSymbol.js';
import { spokenChord } from '../chart/spokenChord.js';
import PadKey from './PadKey.js';
import { useChordEntry } from './useChordEntry.js';

const TRIAD_GENRES = /bluegrass|country|rock|reggae/i;

export default function SuggestionRow() {
  const { t } = useTranslation();
  const draft = useEditor((state) => state.draft);
  const enterChordEdit = useChordEntry();
  const [width, setWidth] = useState(60);
  const chords = suggestChords(draft, TRIAD_GENRES.test(styleById(draft.song.styleId).genre));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width / VISIBLE_SUGGESTION_COUNT || width)
      }
      style={styles.row}
    >
      {chords.map((chord) => (
        <PadKey
          key={chordText(chord)}
          outlined
          label={t('editor.keys.chord', { chord: spokenChord(chord, t) })}
          onPress={() => enterChordEdit(enterChord, chord)}
          style={{ minWidth: width, maxWidth: width }}
        >
          <ChordSymbol chord={chord} size={24} color={colors.onVioletTile} maxWidth={width - 12} />
        </PadKey>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
