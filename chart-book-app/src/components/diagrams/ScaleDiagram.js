import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { chordNotes } from '../../music/theory/chords.js';
import { pitchClass, printedNote } from '../../music/theory/pitches.js';
import { TUNINGS } from '../../music/theory/shapes/neck.js';
import KeyboardDiagram from './KeyboardDiagram.js';
import Legend from './Legend.js';
import NeckDiagram from './NeckDiagram.js';
import { printedNotes, scaleTitle } from './wording.js';

const KEYBOARD_HEIGHT = 124;
const WIDEST = 480;
const TONE_COLORS = { root: colors.gold, chordTone: colors.teal, otherTone: colors.violetText };

/** A scale on the neck or the keyboard, with the notes of `chord` marked. */
export default function ScaleDiagram({ scale, chord, instrument }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const inChord = chordNotes(chord).map(pitchClass);
  const chordTones = scale.notes.filter((note) => inChord.includes(pitchClass(note)));
  const marks = scale.notes.map((note, place) => {
    const hasDot = chordTones.includes(note);
    const color = TONE_COLORS[place === 0 ? 'root' : hasDot ? 'chordTone' : 'otherTone'];
    const pitch = pitchClass(chord.root) + scale.semitones[place];
    return { pitch, color, hasDot, label: printedNote(note) };
  });
  const tuning = TUNINGS[instrument];

  return (
    <View style={styles.diagram}>
      <View
        accessible
        role="img"
        aria-label={t('learn.spoken.scale', {
          title: scaleTitle(scale, t),
          instrument: t(`learn.instruments.${instrument}`),
          notes: printedNotes(chordTones),
        })}
        onLayout={({ nativeEvent }) => setWidth(Math.min(WIDEST, nativeEvent.layout.width))}
        style={styles.picture}
      >
        {width > 0 && tuning && <NeckDiagram marks={marks} tuning={tuning} width={width} />}
        {width > 0 && !tuning && (
          <KeyboardDiagram marks={marks} width={width} height={KEYBOARD_HEIGHT} />
        )}
      </View>
      <Legend colorsByName={TONE_COLORS} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: space.xs, padding: space.sm, paddingTop: 0 },
  picture: { minHeight: KEYBOARD_HEIGHT, justifyContent: 'center', userSelect: 'none' },
});
