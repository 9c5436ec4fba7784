import { useTranslation } from 'react-i18next';
import { chordNotes } from '../../music/theory/chords.js';
import { hasKnownTones } from '../../music/theory/chordTones.js';
import Banner from '../common/Banner.js';
import Sheet from '../common/Sheet.js';
import ScaleList from './ScaleList.js';
import { formatChordSymbol, printedNotes } from './wording.js';

export default function ScaleSheet({ change, onClose }) {
  const { t } = useTranslation();
  const { chord } = change;
  const title = t('learn.scales.over', { chord: formatChordSymbol(chord) });
  if (!hasKnownTones(chord)) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner message={t('learn.scales.unknownChord')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={t('learn.scales.chordNotes', { notes: printedNotes(chordNotes(chord)) })}
      onClose={onClose}
    >
      <ScaleList chord={chord} place={change} />
    </Sheet>
  );
}
