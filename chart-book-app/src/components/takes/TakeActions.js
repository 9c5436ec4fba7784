import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { LIMITS } from '../../music/limits.js';
import { useStores } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import Dialog from '../common/Dialog.js';
import IconButton from '../common/IconButton.js';
import NameDialog from '../common/NameDialog.js';
import ShareTakeSheet from './ShareTakeSheet.js';

export default function TakeActions({ open, take, isHere }) {
  const { t } = useTranslation();
  const { changeTake, deleteTake, pauseListening } = useStores().takes.getState();
  const [asked, setAsked] = useState(null);
  const handleClose = () => setAsked(null);

  function handleShare() {
    pauseListening();
    setAsked('share');
  }

  function handleDelete() {
    handleClose();
    deleteTake(open.id, take.id);
  }

  return (
    <View style={styles.row}>
      <Button
        icon={Share2}
        label={t('common.share')}
        disabled={!isHere}
        style={styles.share}
        onPress={handleShare}
      />
      <IconButton icon={Pencil} label={t('common.rename')} onPress={() => setAsked('rename')} />
      <IconButton
        icon={Trash}
        color={colors.dangerText}
        label={t('common.delete')}
        onPress={() => setAsked('delete')}
      />
      {asked === 'share' && (
        <ShareTakeSheet take={take} songTitle={open.song.title} onClose={handleClose} />
      )}
      {asked === 'rename' && (
        <NameDialog
          title={t('takes.renameTitle')}
          name={take.name}
          maxLength={LIMITS.titleLength}
          onSave={(name) => changeTake(open.id, take.id, { name })}
          onClose={handleClose}
        />
      )}
      {asked === 'delete' && (
        <Dialog
          title={t('takes.deleteTitle', { name: take.name })}
          message={t('takes.deleteMessage')}
          actions={[{ label: t('common.delete'), kind: 'danger', onPress: handleDelete }]}
          onClose={handleClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  share: { flex: 1 },
});
