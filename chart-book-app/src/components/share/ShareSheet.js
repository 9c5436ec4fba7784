import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaylists } from '../../stores/hooks.js';
import ExportSheet from '../exporting/ExportSheet.js';
import PlaylistShareSheet from './PlaylistShareSheet.js';
import SendActions from './SendActions.js';

/** Shares and exports either a song (`open`, the value of useOpenSong) or a playlist. */
export default function ShareSheet({ open, playlistId, onClose }) {
  const { t } = useTranslation();
  const playlist = usePlaylists((state) => state.entries.get(playlistId));
  const songItems = useMemo(() => [open], [open]);

  if (open) {
    return (
      <ExportSheet
        title={t('share.title')}
        subtitle={open.song.title}
        documentTitle={open.song.title}
        items={songItems}
        onClose={onClose}
      >
        <SendActions title={open.song.title} items={songItems} />
      </ExportSheet>
    );
  }
  if (!playlist || playlist.deleted) return null;
  return <PlaylistShareSheet playlist={playlist} onClose={onClose} />;
}
