import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaylists, useSongs } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import SearchField from '../common/SearchField.js';
import Sheet from '../common/Sheet.js';
import { useSelection } from '../common/useSelection.js';
import Words from '../common/Words.js';
import SongList from '../library/SongList.js';
import { useListedRows } from '../library/useListedRows.js';

/** Appends songs to `playlist` in selection order. */
export default function AddSongsSheet({ playlist, onClose }) {
  const { t } = useTranslation();
  const entries = useSongs((state) => state.entries);
  const addSongs = usePlaylists((state) => state.addSongs);
  const [query, setQuery] = useState('');
  const [selection, toggleSelection] = useSelection(() => new Set());
  const songIds = useMemo(() => {
    const existingIds = new Set(playlist.songIds);
    return [...entries.keys()].filter((id) => !existingIds.has(id));
  }, [entries, playlist]);
  const rows = useListedRows({ songIds, sortBy: 'title', query });

  async function handleAdd() {
    if (await addSongs(playlist.id, [...selection])) onClose();
  }

  return (
    <Sheet
      holdsList
      title={t('playlists.addSongs')}
      subtitle={playlist.name}
      footer={
        <Button
          label={t('playlists.addCount', { count: selection.size })}
          disabled={!selection.size}
          onPress={handleAdd}
        />
      }
      onClose={onClose}
    >
      <SearchField
        label={t('library.search')}
        placeholder={t('library.searchHint')}
        value={query}
        onChangeText={setQuery}
      />
      {rows.length ? (
        <SongList key={query} rows={rows} selection={selection} onPress={toggleSelection} />
      ) : (
        <Words look="secondary">
          {t(query ? 'library.noMatch.title' : 'playlists.nothingToAdd')}
        </Words>
      )}
    </Sheet>
  );
}
