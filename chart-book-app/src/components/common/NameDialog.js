import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from './Dialog.js';
import Field from './Field.js';

/** Asks for a name. It closes when `onSave` resolves to something true, and else keeps the text. */
export default function NameDialog({ title, name = '', maxLength, saveLabel, onSave, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const [error, setError] = useState(null);
  const [isSaving, setSaving] = useState(false);

  async function handleSave() {
    const typed = text.trim();
    if (isSaving) return;
    if (!typed) return setError(t('common.nameRequired'));
    if (typed.length > maxLength) return setError(t('common.nameTooLong', { max: maxLength }));
    setSaving(true);
    if (await onSave(typed)) onClose();
    else setSaving(false);
  }

  return (
    <Dialog
      title={title}
      actions={[{ label: saveLabel ?? t('common.save'), busy: isSaving, onPress: handleSave }]}
      onClose={onClose}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        value={text}
        error={error}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}
