import { useTranslation } from 'react-i18next';
import { MEGABYTE } from '../../music/limits.js';
import { useRecordingUsage } from '../../stores/backup/useRecordingUsage.js';
import Group from '../common/Group.js';
import ProgressBar from '../common/ProgressBar.js';

export default function RecordingQuota({ session }) {
  const { t } = useTranslation();
  const { data: usage, isError } = useRecordingUsage(session);
  const title = t('backup.quota.title');
  const note = usage
    ? t('backup.quota.used', {
        usedMb: Math.ceil(usage.usedBytes / MEGABYTE),
        quotaMb: Math.ceil(usage.quotaBytes / MEGABYTE),
      })
    : t(isError ? 'backup.quota.unknown' : 'backup.steps.connecting');
  const fraction = usage?.usedBytes ? Math.min(1, usage.usedBytes / usage.quotaBytes) : 0;

  return (
    <Group title={title} note={note}>
      <ProgressBar label={title} fraction={fraction} />
    </Group>
  );
}
