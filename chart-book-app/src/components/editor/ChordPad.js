import Delete from 'lucide-react-native/icons/delete';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  enterBarRepeat,
  enterChord,
  getActiveNoteField,
  pressAccidental,
  pressLetter,
  pressQuality,
  pressSlash,
} from '../../music/chart/edit/chordKeys.js';
import { getCursorChord } from '../../music/chart/edit/draft.js';
import { eraseAtCursor } from '../../music/chart/edit/slots.js';
import { printedQuality } from '../../music/chart/layout/chordLettering.js';
import { chordText } from '../../music/theory/chords.js';
import { useEditor, usePreferences } from '../../stores/hooks.js';
import { spokenChord } from '../chart/spokenChord.js';
import CursorRow from './CursorRow.js';
import PadKey from './PadKey.js';
import PadRow from './PadRow.js';
import QualitySheet from './QualitySheet.js';
import SuggestionRow from './SuggestionRow.js';
import { useChordEntry } from './useChordEntry.js';

const LETTERS = [...'CDEFGAB'];
const ACCIDENTALS = { b: '♭', '#': '♯' };
const REST = { isRest: true };

export default function ChordPad() {
  const { t } = useTranslation();
  const draft = useEditor((state) => state.draft);
  const applyEdit = useEditor((state) => state.applyEdit);
  const spelling = usePreferences((state) => state.chordSpelling);
  const enterChordEdit = useChordEntry();
  const [isQualitySheetOpen, setQualitySheetOpen] = useState(false);
  const chord = getCursorChord(draft);
  const note = chord?.[getActiveNoteField(draft)] ?? '';

  const renderQualityKeys = (qualities) =>
    qualities.map((quality) => (
      <PadKey
        key={quality}
        sign={printedQuality(quality, spelling)}
        label={spokenChord({ quality }, t)}
        isActive={chord?.quality === quality}
        disabled={!chord?.root}
        onPress={() => enterChordEdit(pressQuality, quality)}
      />
    ));

  return (
    <>
      <SuggestionRow />
      <PadRow>
        {LETTERS.map((letter) => (
          <PadKey
            key={letter}
            sign={letter}
            label={letter}
            isActive={note[0] === letter}
            onPress={() => enterChordEdit(pressLetter, letter)}
          />
        ))}
      </PadRow>
      <PadRow>
        {Object.entries(ACCIDENTALS).map(([accidental, sign]) => (
          <PadKey
            key={accidental}
            sign={sign}
            label={t(`chart.spoken.parts.${accidental}`)}
            isActive={note[1] === accidental}
            disabled={!note}
            onPress={() => enterChordEdit(pressAccidental, accidental)}
          />
        ))}
        <PadKey
          sign="/"
          label={t('editor.keys.bass')}
          isActive={['slash', 'bass'].includes(draft.cursor.lastInput)}
          onPress={() => applyEdit(pressSlash)}
        />
        {renderQualityKeys(['-', '7', '-7', '^7'])}
      </PadRow>
      <PadRow>
        {renderQualityKeys(['6', '9', 'h7', 'o7', 'sus', '7b9'])}
        <PadKey
          icon={Ellipsis}
          label={t('editor.qualities.title')}
          disabled={!chord?.root}
          onPress={() => setQualitySheetOpen(true)}
        />
      </PadRow>
      <CursorRow>
        <PadKey
          sign={chordText(REST)}
          label={spokenChord(REST, t)}
          onPress={() => enterChordEdit(enterChord, REST)}
        />
        <PadKey
          icon={Percent}
          label={t('editor.keys.repeatBar')}
          onPress={() => applyEdit(enterBarRepeat)}
        />
        <PadKey
          icon={Delete}
          label={t('editor.keys.erase')}
          onPress={() => applyEdit(eraseAtCursor)}
        />
      </CursorRow>
      {isQualitySheetOpen && (
        <QualitySheet chord={chord} onClose={() => setQualitySheetOpen(false)} />
      )}
    </>
  );
}
