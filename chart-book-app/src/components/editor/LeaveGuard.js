import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../stores/hooks.js';
import Dialog from '../common/Dialog.js';

/** Intercepts navigation away from a draft with unsaved changes and asks for confirmation. */
export default function LeaveGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnsaved = useEditor((state) => state.draft.song !== state.original && !state.isSaving);
  const discardDraft = useEditor((state) => state.discardDraft);
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isUnsaved, ({ data }) => setPendingAction(data.action));

  function handleDiscard() {
    discardDraft();
    navigation.dispatch(pendingAction);
  }

  if (!pendingAction) return null;
  return (
    <Dialog
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      closeLabel={t('editor.discard.stay')}
      actions={[{ label: t('editor.discard.leave'), kind: 'danger', onPress: handleDiscard }]}
      onClose={() => setPendingAction(null)}
    />
  );
}
