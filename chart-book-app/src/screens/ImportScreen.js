import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../components/common/Page.js';
import DuplicateDialog from '../components/importing/DuplicateDialog.js';
import ImportInput from '../components/importing/ImportInput.js';
import ImportPreview from '../components/importing/ImportPreview.js';
import ImportSummary from '../components/importing/ImportSummary.js';
import { useImporting } from '../stores/hooks.js';

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const phase = useImporting((state) => state.phase);
  // Candidate ids are unique to a batch, so a new batch remounts the preview with a new selection.
  const batchKey = useImporting((state) => state.candidates[0]?.id);
  const hasPrompt = useImporting((state) => state.unresolved.length > 0);
  const resetImport = useImporting((state) => state.resetImport);
  const [text, setText] = useState('');

  useEffect(() => navigation.setOptions({ title: t('importing.title') }), [navigation, t]);
  useEffect(() => resetImport, [resetImport]);

  function handleImportMore() {
    setText('');
    resetImport();
  }

  return (
    <Page>
      {(phase === 'input' || phase === 'reading') && (
        <ImportInput text={text} onChangeText={setText} />
      )}
      {(phase === 'preview' || phase === 'saving') && <ImportPreview key={batchKey} />}
      {phase === 'done' && <ImportSummary onImportMore={handleImportMore} />}
      {hasPrompt && <DuplicateDialog />}
    </Page>
  );
}
