import { useTranslation } from 'react-i18next';
import { chordNotes } from '../../music/theory/chords.js';
import { spokenChord } from '../chart/spokenChord.js';
import Sheet from '../common/Sheet.js';
import ScaleList from './ScaleList.js';
import { printedNotes } from './wording.js';

export default function ScaleSheet({ change, onClose }) {
  const { t } = useTranslation();
  const { chord } = change;
  return (
    <Sheet
      title={t('learn.scales.over', { chord: spokenChord(chord, t) })}
      subtitle={t('learn.scales.chordNotes', { notes: printedNotes(chordNotes(chord)) })}
      onClose={onClose}
    >
      <ScaleList chord={chord} place={change} />
    </Sheet>
  );
}
