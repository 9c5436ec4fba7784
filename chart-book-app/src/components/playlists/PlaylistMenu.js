import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaylists } from '../../stores/hooks.js';
import Dialog from '../common/Dialog.js';
import Row from '../common/Row.js';
import Rows from '../common/Rows.js';
import Sheet from '../common/Sheet.js';
import ShareSheet from '../share/ShareSheet.js';
import MoveButtons from './MoveButtons.js';
import PlaylistNameDialog from './PlaylistNameDialog.js';

export default function PlaylistMenu({ playlist, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { list, move, rename, remove } = usePlaylists();
  const [activeDialog, setActiveDialog] = useState(null);
  const { id, name, songIds } = playlist;
  const handleDialogClose = () => setActiveDialog(null);

  async function handleDelete() {
    if (await remove(id)) onDeleted?.();
  }

  return (
    <Sheet title={name} subtitle={t('common.songs', { count: songIds.length })} onClose={onClose}>
      {list.length > 1 && (
        <MoveButtons
          index={list.indexOf(playlist)}
          count={list.length}
          onMove={(index) => move(id, index)}
        />
      )}
      <Rows>
        <Row icon={Pencil} label={t('common.rename')} onPress={() => setActiveDialog('name')} />
        <Row
          icon={Share}
          label={t('playlists.share')}
          disabled={!songIds.length}
          onPress={() => setActiveDialog('share')}
        />
        <Row
          danger
          icon={Trash}
          label={t('playlists.delete')}
          onPress={() => setActiveDialog('delete')}
        />
      </Rows>
      {activeDialog === 'name' && (
        <PlaylistNameDialog
          name={name}
          onSave={(newName) => rename(id, newName)}
          onClose={handleDialogClose}
        />
      )}
      {activeDialog === 'share' && <ShareSheet playlistId={id} onClose={onClose} />}
      {activeDialog === 'delete' && (
        <Dialog
          title={t('playlists.deleteTitle', { name })}
          message={t('playlists.deleteMessage')}
          actions={[{ label: t('common.delete'), kind: 'danger', onPress: handleDelete }]}
          onClose={handleDialogClose}
        />
      )}
    </Sheet>
  );
}
