import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pin from 'lucide-react-native/icons/pin';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { usePlaylists } from '../../stores/hooks.js';
import KeyBadge from '../common/KeyBadge.js';
import ListCard from '../common/ListCard.js';
import Touchable from '../common/Touchable.js';
import DragHandle from './DragHandle.js';
import DragList from './DragList.js';
import EntrySheet from './EntrySheet.js';
import PagePicker from './PagePicker.js';

// The sortable list is not virtualized, so a long playlist is paginated.
const PAGE_SIZE = 50;

/** A playlist's songs in their order. */
export default function SetList({ playlist, items, onOpen }) {
  const { t } = useTranslation();
  const moveSong = usePlaylists((state) => state.moveSong);
  const [pageIndex, setPageIndex] = useState(0);
  const [editedId, setEditedId] = useState(null);
  const startIndex = Math.min(pageIndex, Math.floor((items.length - 1) / PAGE_SIZE)) * PAGE_SIZE;
  const pageItems = useMemo(
    () => items.slice(startIndex, startIndex + PAGE_SIZE),
    [items, startIndex]
  );
  const editedItem = items.find(({ id }) => id === editedId);

  const handleMove = (fromIndex, toIndex) =>
    moveSong(playlist.id, items[fromIndex].id, playlist.songIds.indexOf(items[toIndex].id));

  const renderItem = useCallback(
    ({ item }) => (
      <ListCard
        title={t('playlists.numbered', { position: item.index + 1, title: item.title })}
        label={item.title}
        detail={item.detail}
        before={<DragHandle name={item.title} />}
        onPress={() => onOpen(item.id)}
      >
        <Touchable
          label={t('playlists.entryOptions', { name: item.title })}
          onPress={() => setEditedId(item.id)}
          style={styles.options}
        >
          <KeyBadge songKey={item.soundingKey} icon={item.isPinned ? Pin : undefined} />
          <EllipsisVertical color={colors.secondaryText} size={20} />
        </Touchable>
      </ListCard>
    ),
    [t, onOpen]
  );

  return (
    <>
      {items.length > PAGE_SIZE && (
        <PagePicker
          startIndex={startIndex}
          pageSize={PAGE_SIZE}
          itemCount={items.length}
          onChange={setPageIndex}
        />
      )}
      <DragList
        key={startIndex}
        items={pageItems}
        renderItem={renderItem}
        onMove={(fromIndex, toIndex) => handleMove(startIndex + fromIndex, startIndex + toIndex)}
      />
      {editedItem && (
        <EntrySheet
          playlistId={playlist.id}
          item={editedItem}
          count={items.length}
          onMove={handleMove}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
});
