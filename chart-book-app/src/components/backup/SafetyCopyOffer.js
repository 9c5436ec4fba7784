import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countItems } from '../../stores/backup/deviceBook.js';
import { useBackupJob } from '../../stores/backup/useBackupJob.js';
import { useBackup, useStartup } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Dialog from '../common/Dialog.js';
import Words from '../common/Words.js';
import ButtonRow from './ButtonRow.js';

export default function SafetyCopyOffer({ style }) {
  const { t } = useTranslation();
  const lostBook = useBackup((state) => state.lostBook);
  const canStore = useStartup((state) => state.status === 'ready');
  const { latest, isRunning, start } = useBackupJob('safety copy');
  const [isDiscarding, setDiscarding] = useState(false);
  if (!lostBook) return null;

  const buttonFor = (name, input) => ({
    label: t(`backup.safetyCopy.${name}`),
    busy: isRunning,
    onPress: () => start({ name, input }),
  });
  const discard = buttonFor('discardLostBook');
  const buttons = canStore
    ? [
        buttonFor('restoreLostBook'),
        { label: discard.label, kind: 'secondary', onPress: () => setDiscarding(true) },
      ]
    : [buttonFor('saveLostBook', t('backup.file.name'))];
  const values = { count: countItems(lostBook.book).songs, date: new Date(lostBook.savedAt) };

  return (
    <Banner message={t('backup.safetyCopy.offer', values)} style={style}>
      {!canStore && <Words look="secondary">{t('backup.safetyCopy.saveAdvice')}</Words>}
      {latest?.error && (
        <Words look="error" role="alert">
          {t('common.saveFailed')}
        </Words>
      )}
      <ButtonRow buttons={buttons} disabled={isRunning} />
      {isDiscarding && (
        <Dialog
          title={t('backup.safetyCopy.discardTitle')}
          message={t('backup.safetyCopy.discardMessage')}
          actions={[{ ...discard, kind: 'danger' }]}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Banner>
  );
}
