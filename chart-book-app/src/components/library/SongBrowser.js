import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { usePlaylists, usePreferences } from '../../stores/hooks.js';
import { findLetterIndex } from '../../utils/songRows.js';
import Button from '../common/Button.js';
import ChipGroup from '../common/ChipGroup.js';
import EmptyState from '../common/EmptyState.js';
import IconButton from '../common/IconButton.js';
import SearchField from '../common/SearchField.js';
import { useScreenShape } from '../common/useScreenShape.js';
import { useSelection } from '../common/useSelection.js';
import AlphabetJump from './AlphabetJump.js';
import SelectionBar from './SelectionBar.js';
import SongList from './SongList.js';
import SortSheet from './SortSheet.js';
import { useListedRows } from './useListedRows.js';

const RECENT = 'recent';
const ALPHABET_MIN_ROW_COUNT = 12;

/** Song list with search, filters and selection. `filter` is a playlist id, RECENT or undefined. */
function SongBrowser({ filter, onFilter, onOpen }) {
  const { t } = useTranslation();
  const { isShort } = useScreenShape();
  const playlists = usePlaylists((state) => state.list);
  const sortBy = usePreferences((state) => state.sortBy);
  const changePreferences = usePreferences((state) => state.change);
  const [query, setQuery] = useState('');
  const [isSortSheetOpen, setSortSheetOpen] = useState(false);
  const [selection, toggleSelection, setSelection] = useSelection(null);
  const listRef = useRef(null);

  const playlist = playlists.find(({ id }) => id === filter);
  const isRecent = filter === RECENT;
  const recentIds = usePreferences((state) => (isRecent ? state.recentSongIds : null));
  const rows = useListedRows(
    isRecent ? { songIds: recentIds, query } : { songIds: playlist?.songIds, sortBy, query }
  );
  const hasAlphabet =
    rows.length >= ALPHABET_MIN_ROW_COUNT && sortBy !== 'date' && !isRecent && !query;
  const emptyStateKey = query ? 'noMatch' : isRecent ? 'noRecent' : 'emptyPlaylist';

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter, sortBy]);

  function handleSort(order) {
    setSortSheetOpen(false);
    changePreferences({ sortBy: order });
    if (isRecent) onFilter(undefined);
  }

  function handleShowAll() {
    setQuery('');
    onFilter(undefined);
  }

  function handleJump(letter) {
    listRef.current.scrollToIndex({
      index: findLetterIndex(rows, sortBy, letter),
      animated: false,
    });
  }

  return (
    <>
      <View style={[styles.controls, isShort && styles.controlsInLine]}>
        <SearchField
          label={t('library.search')}
          placeholder={t('library.searchHint')}
          value={query}
          onChangeText={setQuery}
          style={isShort ? styles.searchInLine : styles.search}
        >
          <IconButton
            bare
            icon={ListChecks}
            color={selection ? colors.violetText : colors.text}
            label={t('library.select')}
            onPress={() => setSelection(selection ? null : new Set())}
          />
          <IconButton
            bare
            icon={ArrowDownAZ}
            label={t('library.sort')}
            onPress={() => setSortSheetOpen(true)}
          />
        </SearchField>
        <View style={isShort && styles.fill}>
          <ChipGroup
            scrolls
            label={t('library.filter')}
            options={[
              { value: undefined, label: t('library.all') },
              { value: RECENT, label: t('library.recent') },
              ...playlists.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={isRecent ? RECENT : playlist?.id}
            onChange={onFilter}
            style={styles.chips}
          />
        </View>
      </View>
      {rows.length ? (
        <View style={[styles.songs, !hasAlphabet && styles.withoutAlphabet]}>
          <View style={styles.fill}>
            <SongList
              ref={listRef}
              rows={rows}
              selection={selection}
              onPress={selection ? toggleSelection : onOpen}
              onLongPress={toggleSelection}
              onScrollBeginDrag={Keyboard.dismiss}
            />
          </View>
          {hasAlphabet && <AlphabetJump onJump={handleJump} />}
        </View>
      ) : (
        <EmptyState
          icon={Search}
          title={t(`library.${emptyStateKey}.title`)}
          message={t(`library.${emptyStateKey}.message`)}
        >
          <Button kind="secondary" label={t('library.showAll')} onPress={handleShowAll} />
        </EmptyState>
      )}
      {selection && (
        <SelectionBar
          selection={selection}
          onSelectAll={
            rows.some(({ id }) => !selection.has(id)) &&
            (() => setSelection(new Set([...selection, ...rows.map(({ id }) => id)])))
          }
          onDone={() => setSelection(null)}
        />
      )}
      {isSortSheetOpen && (
        <SortSheet value={sortBy} onChange={handleSort} onClose={() => setSortSheetOpen(false)} />
      )}
    </>
  );
}

export default memo(SongBrowser);

const styles = StyleSheet.create({
  controls: { gap: 10, paddingTop: 14, paddingBottom: 10 },
  controlsInLine: { flexDirection: 'row', gap: 0, paddingTop: 6, paddingBottom: 6 },
  search: { marginHorizontal: space.md },
  searchInLine: { flex: 1, marginLeft: space.md },
  chips: { paddingHorizontal: space.md },
  songs: { flex: 1, flexDirection: 'row', paddingLeft: space.md },
  withoutAlphabet: { paddingRight: space.md },
  fill: { flex: 1 },
});
