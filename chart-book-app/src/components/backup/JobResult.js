import { useTranslation } from 'react-i18next';
import { countItems } from '../../stores/backup/deviceBook.js';
import Banner from '../common/Banner.js';
import Button from '../common/Button.js';
import Words from '../common/Words.js';
import FailureBanner from './FailureBanner.js';

/** What a finished mutation of `useBackupJob` did, or why it failed. */
export default function JobResult({ job: { variables, data, error }, hidesFailure, onStart }) {
  const { t } = useTranslation();
  const linesOf = (counts) =>
    Object.entries(counts)
      .filter(([, count]) => count)
      .map(([name, count]) => t(`backup.counts.${name}`, { count }))
      .join('\n');

  const failure = error ?? data.failure;
  const stayDeleted = data?.deletedSince && linesOf(countItems(data.deletedSince));
  const outcome = `backup.outcomes.${variables.name}`;
  return (
    <>
      {data && (
        <Banner message={t(`${outcome}.${failure ? 'partly' : 'done'}`)}>
          <Words look="secondary">{linesOf(data.counts) || t(`${outcome}.nothing`)}</Words>
        </Banner>
      )}
      {failure && !hidesFailure && (
        <FailureBanner failure={failure} onRetry={() => onStart(variables)} />
      )}
      {stayDeleted ? (
        <Banner message={t('backup.stayDeleted')}>
          <Words look="secondary">{stayDeleted}</Words>
          <Button
            kind="secondary"
            label={t('backup.bringBack')}
            onPress={() => onStart({ name: 'bringBack', input: data.deletedSince })}
          />
        </Banner>
      ) : null}
    </>
  );
}
