import { keyDistance, keysLike, printedKey } from '../../music/theory/keys.js';
import Tile from './Tile.js';
import TileGrid from './TileGrid.js';

/** The twelve keys in the mode of `value`. `detailOf(key)` may put a word under a key. */
export default function KeyGrid({ label, value, detailOf, onChange }) {
  return (
    <TileGrid columns={4} label={label}>
      {keysLike(value).map((key) => (
        <Tile
          key={key}
          label={printedKey(key)}
          detail={detailOf?.(key)}
          chosen={keyDistance(key, value) === 0}
          onPress={() => onChange(key)}
        />
      ))}
    </TileGrid>
  );
}
