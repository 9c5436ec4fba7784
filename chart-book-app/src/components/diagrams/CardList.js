import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { getCardLayout } from './cardLayout.js';
import ChordCard from './ChordCard.js';
import { CARD_GAP } from './stripSize.js';

/** A card for each of `changes`, with the one at `markedAt` lit and kept in view. */
export default function CardList({
  changes,
  markedAt,
  isPlaying,
  instrument,
  shift,
  size,
  onSelect,
}) {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const list = useRef(null);
  const { isColumn, cardHeight, listWidth } = size;
  const across = getCardLayout(instrument, cardHeight).width + CARD_GAP;
  const columns = isColumn ? Math.floor(listWidth / across) : 1;
  const length = isColumn ? cardHeight + CARD_GAP : across;
  const markedLine = Math.floor(Math.max(0, markedAt) / columns);

  useEffect(() => {
    // In a row, the chord before stays in sight too.
    const offset = Math.max(0, markedLine - (isColumn ? 0 : 1)) * length;
    list.current.scrollToOffset({ offset, animated: !isPlaying });
  }, [markedLine, length, isColumn, isPlaying]);

  const drawCard = ({ item, index }) => (
    <View style={isColumn ? styles.inColumn : styles.inRow}>
      <ChordCard
        chord={item.chord}
        instrument={instrument}
        shift={shift}
        height={cardHeight}
        chosen={isPlaying ? undefined : index === markedAt}
        sounding={isPlaying && index === markedAt}
        onSelect={onSelect}
      />
    </View>
  );

  return (
    <FlatList
      key={isColumn ? columns : 'row'}
      ref={list}
      role={isPlaying ? 'group' : 'radiogroup'}
      aria-label={t('learn.strip.diagrams')}
      data={changes}
      keyExtractor={({ symbol, step, beat, isNextPass }) => [symbol, step, beat, isNextPass].join()}
      renderItem={drawCard}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      horizontal={!isColumn}
      numColumns={columns}
      initialNumToRender={isColumn ? 2 : Math.ceil(screen.width / length)}
      maxToRenderPerBatch={2}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={!isColumn && styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  inRow: { marginRight: CARD_GAP },
  inColumn: { marginRight: CARD_GAP, marginBottom: CARD_GAP },
});
