import { readChord } from '../../music/theory/chords.js';
import CardShelf, { SHELF_CARD_HEIGHT } from '../diagrams/CardShelf.js';
import ChordCard from '../diagrams/ChordCard.js';

const PREVIEWED = ['C', 'F', 'D-9', 'G13', 'C/E'];

export default function ShapesPreview({ instrument }) {
  return (
    <CardShelf>
      {PREVIEWED.map((symbol) => (
        <ChordCard
          key={symbol}
          chord={readChord(symbol)}
          instrument={instrument}
          height={SHELF_CARD_HEIGHT}
        />
      ))}
    </CardShelf>
  );
}
