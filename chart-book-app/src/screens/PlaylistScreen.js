import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListMusic from 'lucide-react-native/icons/list-music';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BackHeader from '../components/common/BackHeader.js';
import Button from '../components/common/Button.js';
import EmptyState from '../components/common/EmptyState.js';
import IconButton from '../components/common/IconButton.js';
import Page from '../components/common/Page.js';
import { useGoBack } from '../components/common/useGoBack.js';
import { useSongRows } from '../components/library/useSongRows.js';
import AddSongsSheet from '../components/playlists/AddSongsSheet.js';
import PlaylistMenu from '../components/playlists/PlaylistMenu.js';
import SetList from '../components/playlists/SetList.js';
import ShareSheet from '../components/share/ShareSheet.js';
import { space } from '../constants/look.js';
import { usePlaylists } from '../stores/hooks.js';

const NO_SONG_IDS = [];

export default function PlaylistScreen({ navigation, route }) {
  const { playlistId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const playlist = usePlaylists((state) => state.list.find(({ id }) => id === playlistId));
  const rows = useSongRows(playlist?.songIds ?? NO_SONG_IDS);
  const [sheet, setSheet] = useState(null);
  const handleClose = () => setSheet(null);
  const handleOpen = useCallback(
    (songId, extraParams) => navigation.navigate('Chart', { songId, playlistId, ...extraParams }),
    [navigation, playlistId]
  );

  if (!playlist) {
    return (
      <Page>
        <EmptyState
          icon={ListMusic}
          title={t('playlists.gone.title')}
          message={t('playlists.gone.message')}
        >
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </Page>
    );
  }

  const addButtonProps = {
    icon: Plus,
    label: t('playlists.addSongs'),
    onPress: () => setSheet('add'),
  };
  return (
    <Page>
      <BackHeader title={playlist.name} subtitle={t('common.songs', { count: rows.length })}>
        <IconButton
          bare
          icon={Share}
          label={t('playlists.share')}
          disabled={!rows.length}
          onPress={() => setSheet('share')}
        />
        <IconButton
          bare
          icon={EllipsisVertical}
          label={t('playlists.options', { name: playlist.name })}
          onPress={() => setSheet('menu')}
        />
      </BackHeader>
      {rows.length ? (
        <>
          <View style={styles.actions}>
            <Button
              icon={Maximize}
              label={t('playlists.onStage')}
              onPress={() => handleOpen(rows[0].id, { stage: 'true' })}
              style={styles.action}
            />
            <Button kind="secondary" style={styles.action} {...addButtonProps} />
          </View>
          <SetList playlist={playlist} rows={rows} onOpen={handleOpen} />
        </>
      ) : (
        <EmptyState
          icon={ListMusic}
          title={t('playlists.noSongs.title')}
          message={t('playlists.noSongs.message')}
        >
          <Button {...addButtonProps} />
        </EmptyState>
      )}
      {sheet === 'add' && <AddSongsSheet playlist={playlist} onClose={handleClose} />}
      {sheet === 'share' && <ShareSheet playlistId={playlistId} onClose={handleClose} />}
      {sheet === 'menu' && (
        <PlaylistMenu playlist={playlist} onDeleted={goBack} onClose={handleClose} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  action: { flex: 1, paddingHorizontal: space.sm },
});
