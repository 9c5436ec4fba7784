import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useImporting } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import ProgressBar from '../common/ProgressBar.js';
import StatusLayout from './StatusLayout.js';

export default function ReadingProgress() {
  const { t } = useTranslation();
  const progress = useImporting((state) => state.progress);
  const resetImport = useImporting((state) => state.resetImport);
  return (
    <StatusLayout
      icon={Download}
      title={t('importing.reading')}
      message={t('importing.readingDetail')}
    >
      <ProgressBar label={t('importing.reading')} fraction={progress} />
      <Button kind="secondary" label={t('common.cancel')} onPress={resetImport} />
    </StatusLayout>
  );
}
