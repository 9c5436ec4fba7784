import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/look.js';
import Banner from '../common/Banner.js';
import ExportSheet from '../exporting/ExportSheet.js';
import SendActions from './SendActions.js';
import { usePlaylistItems } from './usePlaylistItems.js';

export default function PlaylistShareSheet({ playlist, onClose }) {
  const { t } = useTranslation();
  const items = usePlaylistItems(playlist);
  const { name, songIds } = playlist;

  return (
    <ExportSheet
      isPlaylist
      title={t('share.title')}
      subtitle={t('share.playlistSubtitle', { name, count: songIds.length })}
      documentTitle={name}
      items={items ?? []}
      onClose={onClose}
    >
      {!items && <ActivityIndicator aria-label={t('share.preparing')} color={colors.teal} />}
      {items?.length === 0 && <Banner message={t('share.emptyPlaylist')} />}
      {items?.length > 0 && <SendActions isPlaylist title={name} items={items} />}
    </ExportSheet>
  );
}
