import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.js';
import EmptyState from '../components/common/EmptyState.js';
import IconButton from '../components/common/IconButton.js';
import ListCard from '../components/common/ListCard.js';
import Page from '../components/common/Page.js';
import TabHeader from '../components/common/TabHeader.js';
import DragHandle from '../components/playlists/DragHandle.js';
import DragList from '../components/playlists/DragList.js';
import PlaylistMenu from '../components/playlists/PlaylistMenu.js';
import PlaylistNameDialog from '../components/playlists/PlaylistNameDialog.js';
import { usePlaylists } from '../stores/hooks.js';

export default function PlaylistsScreen({ navigation }) {
  const { t } = useTranslation();
  const { list, create, move } = usePlaylists();
  const [isNameDialogOpen, setNameDialogOpen] = useState(false);
  const [menuId, setMenuId] = useState(null);
  const menuPlaylist = list.find(({ id }) => id === menuId);
  const createButtonProps = {
    icon: Plus,
    label: t('playlists.new'),
    onPress: () => setNameDialogOpen(true),
  };

  async function handleCreate(name) {
    const playlistId = await create(name);
    if (playlistId) navigation.navigate('Playlist', { playlistId });
    return playlistId;
  }

  const renderItem = useCallback(
    ({ item: { id, name, songIds } }) => (
      <ListCard
        title={name}
        detail={t('common.songs', { count: songIds.length })}
        before={<DragHandle name={name} />}
        onPress={() => navigation.navigate('Playlist', { playlistId: id })}
      >
        <IconButton
          bare
          icon={EllipsisVertical}
          label={t('playlists.options', { name })}
          onPress={() => setMenuId(id)}
        />
      </ListCard>
    ),
    [t, navigation]
  );

  return (
    <Page openBottom>
      <TabHeader
        title={t('common.tabs.Playlists')}
        subtitle={t('playlists.count', { count: list.length })}
      >
        {list.length > 0 && <Button text={t('common.new')} {...createButtonProps} />}
      </TabHeader>
      {list.length ? (
        <DragList
          items={list}
          renderItem={renderItem}
          onMove={(fromIndex, toIndex) => move(list[fromIndex].id, toIndex)}
        />
      ) : (
        <EmptyState
          icon={ListMusic}
          title={t('playlists.empty.title')}
          message={t('playlists.empty.message')}
        >
          <Button {...createButtonProps} />
        </EmptyState>
      )}
      {isNameDialogOpen && (
        <PlaylistNameDialog onSave={handleCreate} onClose={() => setNameDialogOpen(false)} />
      )}
      {menuPlaylist && <PlaylistMenu playlist={menuPlaylist} onClose={() => setMenuId(null)} />}
    </Page>
  );
}
