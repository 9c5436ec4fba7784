import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import SongCard from './SongCard.js';

const getRowId = (row) => row.id;
const SCROLL_ANCHORING_DISABLED = { disabled: true };

/** With a `selection`, a set of ids, the rows are checkboxes. */
export default function SongList({ rows, selection, onPress, onLongPress, ...rest }) {
  const renderRow = useCallback(
    ({ item }) => (
      <SongCard
        row={item}
        checked={selection?.has(item.id)}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    ),
    [selection, onPress, onLongPress]
  );
  return (
    <FlashList
      testID="song-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING_DISABLED}
      showsVerticalScrollIndicator={false}
      {...rest}
    />
  );
}
