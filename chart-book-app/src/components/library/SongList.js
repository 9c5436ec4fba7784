import { useCallback } from 'react';
import VirtualList from '../common/VirtualList.js';
import SongCard from './SongCard.js';

const getRowId = (row) => row.id;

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
    <VirtualList
      testID="song-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...rest}
    />
  );
}
