import { useTranslation } from 'react-i18next';
import Banner from '../common/Banner.js';
import Button from '../common/Button.js';
import { useFailureText } from './useFailureText.js';

const WORTH_RETRYING = ['timedOut', 'unreachable', 'serverFault', 'changedMeanwhile'];

export default function FailureBanner({ failure, onRetry }) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  return (
    <Banner isFailure={failure.code !== 'cancelled'} message={textOf(failure)}>
      {onRetry && WORTH_RETRYING.includes(failure.code) && (
        <Button kind="secondary" label={t('common.tryAgain')} onPress={() => onRetry()} />
      )}
    </Banner>
  );
}
