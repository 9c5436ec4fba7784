import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaylists } from '../../stores/hooks.js';
import Sheet from '../common/Sheet.js';
import ExportActions from '../exporting/ExportActions.js';
import PlaylistShareActions from './PlaylistShareActions.js';
import SendActions from './SendActions.js';

/** Shares and exports either a song (`open`, the value of useOpenSong) or a playlist. */
export default function ShareSheet({ open, playlistId, onClose }) {
  const { t } = useTranslation();
  const playlist = usePlaylists((state) => state.entries.get(playlistId));
  const songItems = useMemo(() => [open], [open]);

  if (open) {
    return (
      <Sheet title={t('share.title')} subtitle={open.song.title} onClose={onClose}>
        <SendActions title={open.song.title} items={songItems} />
        <ExportActions title={open.song.title} items={songItems} />
      </Sheet>
    );
  }
  if (!playlist || playlist.deleted) return null;
  const subtitle = t('share.playlistSubtitle', {
    name: playlist.name,
    count: playlist.songIds.length,
  });
  return (
    <Sheet title={t('share.title')} subtitle={subtitle} onClose={onClose}>
      <PlaylistShareActions playlist={playlist} />
    </Sheet>
  );
}
