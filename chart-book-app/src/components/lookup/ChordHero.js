import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, tint } from '../../constants/look.js';
import { chordNotes } from '../../music/theory/chords.js';
import { printedNote } from '../../music/theory/pitches.js';
import { usePreferences } from '../../stores/hooks.js';
import ChordSymbol from '../chart/ChordSymbol.js';
import { spokenChord } from '../chart/spokenChord.js';
import Hero from '../common/Hero.js';
import IconButton from '../common/IconButton.js';
import Words from '../common/Words.js';
import { useShapes } from '../diagrams/useShapes.js';
import { printedNotes } from '../diagrams/wording.js';

/** A chord's symbol, its name in words, its notes and its sound. */
export default function ChordHero({ chord }) {
  const { t } = useTranslation();
  const instrument = usePreferences((state) => state.diagramInstrument);
  const { shapes, chosenAt, sound } = useShapes(chord, instrument);
  const isMajorTriad = !chord.quality && !chord.bass;
  const spokenName = spokenChord(chord, t);
  const name = isMajorTriad ? t('learn.lookup.majorChord', { root: spokenName }) : spokenName;
  const notes = printedNotes(chordNotes(chord));
  return (
    <Hero style={styles.hero}>
      <View aria-hidden>
        <ChordSymbol chord={chord} size={40} maxWidth={96} />
      </View>
      <View style={styles.texts}>
        <Words look="secondary" role="heading" aria-level={2} color={colors.text}>
          {name}
        </Words>
        <Words look="strong">
          {chord.bass
            ? t('learn.lookup.overBass', { notes, bass: printedNote(chord.bass) })
            : notes}
        </Words>
      </View>
      <IconButton
        icon={Volume2}
        label={t('learn.hear', { name })}
        onPress={() => sound(shapes[chosenAt])}
        style={styles.hear}
      />
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  hear: { backgroundColor: tint(colors.page, 0.45) },
});
