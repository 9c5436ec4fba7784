import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { LIMITS } from '../../music/limits.js';
import { useNotices, useSongs } from '../../stores/hooks.js';
import { getSongRows } from '../../utils/songRows.js';
import Button from '../common/Button.js';
import ToolButton from '../common/ToolButton.js';
import { useHardwareBack } from '../common/useHardwareBack.js';
import Words from '../common/Words.js';
import AddToPlaylistSheet from '../playlists/AddToPlaylistSheet.js';
import DeleteSongsDialog from './DeleteSongsDialog.js';

/** Bulk actions for the song ids in `selection`. `onSelectAll` is omitted once all are selected. */
export default function SelectionBar({ selection, onSelectAll, onDone }) {
  const { t } = useTranslation();
  const duplicateSongs = useSongs((state) => state.duplicateSongs);
  const showNotice = useNotices((state) => state.show);
  const [activeDialog, setActiveDialog] = useState(null);
  const entries = useSongs((state) => state.entries);
  const rows = getSongRows(entries, [...selection]);
  const ids = rows.map((row) => row.id);
  const count = ids.length;
  const handleClose = () => setActiveDialog(null);
  useHardwareBack(onDone);

  function getCopyTitle(title) {
    const copyTitle = t('library.copyTitle', { title });
    return copyTitle.length <= LIMITS.titleLength ? copyTitle : title;
  }

  async function handleDuplicate() {
    onDone();
    if (await duplicateSongs(ids, getCopyTitle)) showNotice('library.duplicated', { count });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.part}>
        <Words look="strong" role="status" style={styles.count}>
          {t('library.selected', { count })}
        </Words>
        {onSelectAll && (
          <Button kind="plain" label={t('library.selectAll')} onPress={onSelectAll} />
        )}
        <Button kind="secondary" label={t('common.done')} onPress={onDone} />
      </View>
      <View style={styles.part}>
        <ToolButton
          icon={ListPlus}
          label={t('playlists.addTo')}
          disabled={!count}
          onPress={() => setActiveDialog('playlist')}
        />
        <ToolButton
          icon={Copy}
          label={t('library.duplicate')}
          disabled={!count}
          onPress={handleDuplicate}
        />
        <ToolButton
          icon={Trash}
          color={colors.dangerText}
          label={t('common.delete')}
          disabled={!count}
          onPress={() => setActiveDialog('delete')}
        />
      </View>
      {activeDialog === 'playlist' && (
        <AddToPlaylistSheet songIds={ids} onAdded={onDone} onClose={handleClose} />
      )}
      {activeDialog === 'delete' && (
        <DeleteSongsDialog rows={rows} onConfirmed={onDone} onClose={handleClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
    backgroundColor: colors.row,
  },
  part: { flexGrow: 1, flexBasis: 280, flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
