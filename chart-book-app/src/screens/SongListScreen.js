import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.js';
import IconButton from '../components/common/IconButton.js';
import Page from '../components/common/Page.js';
import TabHeader from '../components/common/TabHeader.js';
import EmptyLibrary from '../components/library/EmptyLibrary.js';
import LibraryAlerts from '../components/library/LibraryAlerts.js';
import SongBrowser from '../components/library/SongBrowser.js';
import { useSongRows } from '../components/library/useSongRows.js';

export default function SongListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const count = useSongRows().length;
  const handleFilter = useCallback(
    (playlistId) => navigation.setParams({ playlistId }),
    [navigation]
  );
  const handleOpen = useCallback(
    (songId) => navigation.navigate('Chart', { songId }),
    [navigation]
  );

  return (
    <Page openBottom>
      <TabHeader
        title={t('common.tabs.Library')}
        subtitle={count ? t('common.songs', { count }) : t('library.welcome')}
      >
        {count > 0 && (
          <>
            <IconButton
              icon={Download}
              label={t('library.start.Import.label')}
              onPress={() => navigation.navigate('Import')}
            />
            <Button
              icon={Plus}
              label={t('library.start.Editor.label')}
              text={t('common.new')}
              onPress={() => navigation.navigate('Editor')}
            />
          </>
        )}
      </TabHeader>
      <LibraryAlerts />
      {count ? (
        <SongBrowser
          filter={route.params?.playlistId}
          onFilter={handleFilter}
          onOpen={handleOpen}
        />
      ) : (
        <EmptyLibrary />
      )}
    </Page>
  );
}
