import ListX from 'lucide-react-native/icons/list-x';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';
import { keyDistance } from '../../music/theory/keys.js';
import { usePlaylists } from '../../stores/hooks.js';
import KeyGrid from '../common/KeyGrid.js';
import Row from '../common/Row.js';
import Rows from '../common/Rows.js';
import Sheet from '../common/Sheet.js';
import Words from '../common/Words.js';
import MoveButtons from './MoveButtons.js';

/** Edits the pinned key and the position of one playlist entry. */
export default function EntrySheet({ playlistId, item, count, onMove, onClose }) {
  const { t } = useTranslation();
  const { pinKey, removeSong } = usePlaylists();

  async function closeOnSuccess(savePromise) {
    if (await savePromise) onClose();
  }

  const handlePin = (key) => closeOnSuccess(pinKey(playlistId, item.id, key));

  return (
    <Sheet title={item.title} subtitle={item.detail} onClose={onClose}>
      <Words look="secondary">{t('playlists.pinNote')}</Words>
      <KeyGrid
        label={t('playlists.pin')}
        value={item.soundingKey}
        detailOf={(key) =>
          keyDistance(key, item.key) === 0 ? t('playlists.writtenKey') : undefined
        }
        onChange={handlePin}
      />
      <MoveButtons index={item.index} count={count} onMove={(index) => onMove(item.index, index)} />
      <Rows>
        {item.isPinned && (
          <Row icon={PinOff} label={t('playlists.unpin')} onPress={() => handlePin(null)} />
        )}
        <Row
          danger
          icon={ListX}
          label={t('playlists.removeSong')}
          onPress={() => closeOnSuccess(removeSong(playlistId, item.id))}
        />
      </Rows>
    </Sheet>
  );
}
