import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices, usePlaylists } from '../../stores/hooks.js';
import Row from '../common/Row.js';
import Rows from '../common/Rows.js';
import Sheet from '../common/Sheet.js';
import PlaylistNameDialog from './PlaylistNameDialog.js';

export default function AddToPlaylistSheet({ songIds, onAdded, onClose }) {
  const { t } = useTranslation();
  const { list, create, addSongs } = usePlaylists();
  const showNotice = useNotices((state) => state.show);
  const [isNameDialogOpen, setNameDialogOpen] = useState(false);

  async function reportResult(savePromise, name) {
    if (!(await savePromise)) return false;
    showNotice('playlists.added', { count: songIds.length, name });
    onAdded();
    return true;
  }

  return (
    <Sheet
      title={t('playlists.addTo')}
      subtitle={t('common.songs', { count: songIds.length })}
      onClose={onClose}
    >
      <Rows>
        <Row icon={Plus} label={t('playlists.new')} onPress={() => setNameDialogOpen(true)} />
        {list.map(({ id, name, songIds: existingIds }) => (
          <Row
            key={id}
            icon={ListMusic}
            label={name}
            value={t('common.songs', { count: existingIds.length })}
            onPress={() => reportResult(addSongs(id, songIds), name)}
          />
        ))}
      </Rows>
      {isNameDialogOpen && (
        <PlaylistNameDialog
          onSave={(name) => reportResult(create(name, songIds), name)}
          onClose={() => setNameDialogOpen(false)}
        />
      )}
    </Sheet>
  );
}
