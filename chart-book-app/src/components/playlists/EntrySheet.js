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
import { useEntryKey } from './useEntryKey.js';

/** Edits the pinned key and the position of one playlist entry. */
export default function EntrySheet({ playlistId, row, index, count, pinnedKey, onMove, onClose }) {
  const { t } = useTranslation();
  const { pinKey, removeSong } = usePlaylists();
  const soundingKey = useEntryKey(row, pinnedKey);

  async function closeOnSuccess(savePromise) {
    if (await savePromise) onClose();
  }

  const handlePin = (key) => closeOnSuccess(pinKey(playlistId, row.id, key));

  return (
    <Sheet title={row.title} subtitle={row.detail} onClose={onClose}>
      <Words look="secondary">{t('playlists.pinNote')}</Words>
      <KeyGrid
        label={t('playlists.pin')}
        value={soundingKey}
        detailOf={(key) =>
          keyDistance(key, row.key) === 0 ? t('playlists.writtenKey') : undefined
        }
        onChange={handlePin}
      />
      <MoveButtons index={index} count={count} onMove={onMove} />
      <Rows>
        {pinnedKey && (
          <Row icon={PinOff} label={t('playlists.unpin')} onPress={() => handlePin(null)} />
        )}
        <Row
          danger
          icon={ListX}
          label={t('playlists.removeSong')}
          onPress={() => closeOnSuccess(removeSong(playlistId, row.id))}
        />
      </Rows>
    </Sheet>
  );
}
