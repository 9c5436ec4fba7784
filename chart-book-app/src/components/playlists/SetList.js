import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/look.js';
import { usePlaylists } from '../../stores/hooks.js';
import SwitchRow from '../common/SwitchRow.js';
import VirtualList from '../common/VirtualList.js';
import EntryCard from './EntryCard.js';
import EntrySheet from './EntrySheet.js';
import PagedDragList from './PagedDragList.js';

// Draggable rows are slow to mount, so a longer playlist is virtualized until reordering is enabled.
const MAX_ALWAYS_DRAGGABLE_COUNT = 20;

/** The song `rows` of `playlist`, in playing order. */
export default function SetList({ playlist: { id, songIds, pinnedKeys }, rows, onOpen }) {
  const { t } = useTranslation();
  const moveSong = usePlaylists((state) => state.moveSong);
  const [isReordering, setReordering] = useState(false);
  const [editedId, setEditedId] = useState(null);
  const isLong = rows.length > MAX_ALWAYS_DRAGGABLE_COUNT;
  const isDraggable = !isLong || isReordering;
  const editedIndex = editedId ? rows.findIndex((row) => row.id === editedId) : -1;

  const handleMove = (fromIndex, toIndex) =>
    moveSong(id, rows[fromIndex].id, songIds.indexOf(rows[toIndex].id));

  const renderItem = useCallback(
    ({ item, index }) => (
      <EntryCard
        row={item}
        index={index}
        pinnedKey={pinnedKeys[item.id]}
        isDraggable={isDraggable}
        onOpen={onOpen}
        onEdit={setEditedId}
      />
    ),
    [pinnedKeys, isDraggable, onOpen]
  );

  return (
    <>
      {isLong && (
        <SwitchRow
          icon={ArrowUpDown}
          label={t('playlists.reorder')}
          value={isReordering}
          onChange={setReordering}
          style={styles.reorderSwitch}
        />
      )}
      {isDraggable ? (
        <PagedDragList items={rows} renderItem={renderItem} onMove={handleMove} />
      ) : (
        <VirtualList
          data={rows}
          renderItem={renderItem}
          contentContainerStyle={styles.listContent}
        />
      )}
      {editedIndex >= 0 && (
        <EntrySheet
          playlistId={id}
          row={rows[editedIndex]}
          index={editedIndex}
          count={rows.length}
          pinnedKey={pinnedKeys[editedId]}
          onMove={(toIndex) => handleMove(editedIndex, toIndex)}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reorderSwitch: { marginHorizontal: space.md, marginTop: space.sm },
  listContent: { padding: space.md },
});
