import { useTranslation } from 'react-i18next';
import { useNotices, useSongs } from '../../stores/hooks.js';
import Dialog from '../common/Dialog.js';

export default function DeleteSongsDialog({ rows, onConfirmed, onClose }) {
  const { t } = useTranslation();
  const ids = rows.map((row) => row.id);
  const count = ids.length;
  const deleteSongs = useSongs((state) => state.deleteSongs);
  const takeCount = useSongs((state) => state.takesOf(ids).length);
  const showNotice = useNotices((state) => state.show);
  const warnings = [
    t('library.deleteMessage', { count }),
    takeCount && t('library.deleteTakes', { count: takeCount }),
  ];

  async function handleDelete() {
    onConfirmed();
    if (await deleteSongs(ids)) showNotice('library.deleted', { count });
  }

  return (
    <Dialog
      title={t('library.deleteTitle', { count, title: rows[0]?.title })}
      message={warnings.filter(Boolean).join(' ')}
      actions={[{ label: t('common.delete'), kind: 'danger', onPress: handleDelete }]}
      onClose={onClose}
    />
  );
}
