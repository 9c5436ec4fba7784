import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText, isInputFailure } from '../../music/formats/failures.js';
import { useImporting } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Button from '../common/Button.js';
import FailureItem from './FailureItem.js';
import FailureSheet from './FailureSheet.js';

const MAX_INLINE_FAILURES = 2;

/** Explains why the whole input was refused, or lists the songs in it that were. */
export default function ImportFailures() {
  const { t } = useTranslation();
  const failures = useImporting((state) => state.failures);
  const [isSheetOpen, setSheetOpen] = useState(false);

  if (failures.length === 0) return null;
  if (isInputFailure(failures[0]))
    return <Banner isFailure message={failureText(failures[0], t)} />;

  const message = t('importing.failed', { count: failures.length });
  return (
    <Banner isFailure message={message}>
      {failures.length <= MAX_INLINE_FAILURES ? (
        failures.map((failure, index) => <FailureItem key={index} failure={failure} />)
      ) : (
        <Button
          kind="secondary"
          label={t('importing.showFailures')}
          onPress={() => setSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <FailureSheet title={message} failures={failures} onClose={() => setSheetOpen(false)} />
      )}
    </Banner>
  );
}
