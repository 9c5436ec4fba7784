import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';

/** The whole screen when the app cannot go on. `kind` names its texts. */
export default function Trouble({ kind, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon={TriangleAlert}
        title={t(`common.${kind}.title`)}
        message={t(`common.${kind}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {children}
      </EmptyState>
    </Page>
  );
}
