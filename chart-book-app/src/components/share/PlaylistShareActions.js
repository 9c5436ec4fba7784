import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/look.js';
import Banner from '../common/Banner.js';
import ExportActions from '../exporting/ExportActions.js';
import SendActions from './SendActions.js';
import { usePlaylistItems } from './usePlaylistItems.js';

export default function PlaylistShareActions({ playlist }) {
  const { t } = useTranslation();
  const items = usePlaylistItems(playlist);

  if (!items) return <ActivityIndicator aria-label={t('share.preparing')} color={colors.teal} />;
  if (items.length === 0) return <Banner message={t('share.emptyPlaylist')} />;
  return (
    <>
      <SendActions isPlaylist title={playlist.name} items={items} />
      <ExportActions isPlaylist title={playlist.name} items={items} />
    </>
  );
}
