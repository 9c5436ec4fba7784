import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useImporting } from '../../stores/hooks.js';
import BackHeader from '../common/BackHeader.js';
import Button from '../common/Button.js';
import ImportFailures from './ImportFailures.js';
import StatusLayout from './StatusLayout.js';

export default function ImportSummary({ onImportMore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, songIds, playlists } = useImporting((state) => state.summary);
  const hasSingleSong = songIds.length === 1;
  const playlistId = playlists.length === 1 ? playlists[0].id : undefined;
  const details = [
    counts.replace > 0 && t('importing.summary.replaced', { count: counts.replace }),
    counts.skip > 0 && t('importing.summary.skipped', { count: counts.skip }),
    playlists.length > 0 &&
      t('importing.summary.playlists', { count: playlists.length, name: playlists[0].name }),
  ];

  return (
    <>
      <BackHeader title={t('importing.title')} />
      <StatusLayout
        icon={Check}
        title={t('importing.summary.imported', { count: counts.add + counts.replace })}
        message={details.filter(Boolean).join(' ') || t('importing.summary.ready')}
      >
        <ImportFailures />
        {hasSingleSong && (
          <Button
            label={t('importing.summary.openSong')}
            onPress={() => navigation.replace('Chart', { songId: songIds[0] })}
          />
        )}
        <Button
          kind={hasSingleSong ? 'secondary' : 'primary'}
          label={t('importing.summary.openLibrary')}
          onPress={() => navigation.popTo('Home', { screen: 'Library', params: {} })}
        />
        {playlistId && (
          <Button
            kind="secondary"
            label={t('importing.summary.openPlaylist')}
            onPress={() => navigation.replace('Playlist', { playlistId })}
          />
        )}
        <Button kind="plain" label={t('importing.summary.importMore')} onPress={onImportMore} />
      </StatusLayout>
    </>
  );
}
