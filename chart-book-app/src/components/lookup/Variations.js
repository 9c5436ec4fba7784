import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { chordText } from '../../music/theory/chords.js';
import { printedNote } from '../../music/theory/pitches.js';
import UnlockTile from '../addons/UnlockTile.js';
import { SHAPE_ADDONS, useAddon } from '../addons/useAddon.js';
import Words from '../common/Words.js';
import CardShelf, { SHELF_CARD_HEIGHT } from '../diagrams/CardShelf.js';
import { getCardLayout } from '../diagrams/cardLayout.js';
import Legend from '../diagrams/Legend.js';
import ShapeCard from '../diagrams/ShapeCard.js';
import { useShapes } from '../diagrams/useShapes.js';
import LookupSection from './LookupSection.js';

function asideFor({ bass }, instrument, [first], t) {
  if (instrument === 'ukulele' && bass) {
    return <Words look="small">{t('learn.lookup.noLowBass', { bass: printedNote(bass) })}</Words>;
  }
  const hands = {
    ...(first.leftHandKeys && { leftHand: colors.gold }),
    rightHand: colors.violetText,
  };
  return instrument === 'piano' && <Legend colorsByName={hands} />;
}

/** Every way to play a chord on one instrument, or while that is locked, the first. */
export default function Variations({ chord, instrument }) {
  const { t } = useTranslation();
  const addonId = SHAPE_ADDONS[instrument];
  const { isLocked } = useAddon(addonId);
  const { shapes, chosenAt, choose } = useShapes(chord, instrument);
  const name = t(`learn.instruments.${instrument}`);
  return (
    <LookupSection title={name} aside={asideFor(chord, instrument, shapes, t)}>
      <View style={styles.row}>
        <CardShelf resetKey={chordText(chord)} label={t('learn.lookup.variations', { name })}>
          {shapes.slice(0, isLocked ? 1 : undefined).map((shape, index) => (
            <ShapeCard
              key={index}
              chord={chord}
              shape={shape}
              instrument={instrument}
              layout={getCardLayout(instrument, SHELF_CARD_HEIGHT, shape.leftHandKeys > 0)}
              chosen={index === chosenAt}
              onPress={() => choose(shape)}
            />
          ))}
        </CardShelf>
        {isLocked && <UnlockTile addonId={addonId} style={styles.unlock} />}
      </View>
    </LookupSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  unlock: { flex: 1, minWidth: 100, maxWidth: 260 },
});
