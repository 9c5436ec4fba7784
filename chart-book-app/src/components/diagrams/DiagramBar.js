import { StyleSheet, View } from 'react-native';
import { hasKnownTones } from '../../music/theory/chordTones.js';
import UnlockTile from '../addons/UnlockTile.js';
import { SHAPE_ADDONS, useAddon } from '../addons/useAddon.js';
import CardList from './CardList.js';
import InstrumentButton from './InstrumentButton.js';
import { CARD_GAP } from './stripSize.js';
import VariationButton from './VariationButton.js';

/** The cards of the strip with their two buttons. A locked pack shows the opening chords only. */
export default function DiagramBar({ study, instrument, shift, size }) {
  const { cards, previewed, current, isPlaying, selectChord } = study;
  const addonId = SHAPE_ADDONS[instrument];
  const { isLocked } = useAddon(addonId);
  const changes = isLocked ? previewed : cards;
  return (
    <View style={size.isColumn ? styles.column : styles.row}>
      <View style={size.isColumn ? styles.buttonsAbove : styles.buttonsBeside}>
        <InstrumentButton instrument={instrument} />
        {!isLocked && hasKnownTones(current.chord) && (
          <VariationButton chord={current.chord} instrument={instrument} shift={shift} />
        )}
        {isLocked && size.isColumn && <UnlockTile addonId={addonId} isSlim />}
      </View>
      <CardList
        changes={changes}
        markedAt={changes.findIndex(({ symbol }) => symbol === current.symbol)}
        isPlaying={isPlaying}
        instrument={instrument}
        shift={shift}
        size={size}
        onSelect={selectChord}
      />
      {isLocked && !size.isColumn && <UnlockTile addonId={addonId} style={styles.unlock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, gap: CARD_GAP },
  buttonsBeside: { gap: CARD_GAP, marginRight: CARD_GAP },
  buttonsAbove: { flexDirection: 'row', gap: CARD_GAP, marginRight: CARD_GAP },
  unlock: { flex: 1, minWidth: 84, maxWidth: 200, marginRight: CARD_GAP },
});
