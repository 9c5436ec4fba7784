import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { useImporting } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import Hero from '../common/Hero.js';
import SearchField from '../common/SearchField.js';
import Words from '../common/Words.js';
import ImportFailures from './ImportFailures.js';

const SEARCH_MIN_SONG_COUNT = 10;
const MAX_LISTED_PLAYLISTS = 10;

export default function PreviewListHeader({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const playlists = useImporting((state) => state.playlists);
  const songCount = useImporting((state) => state.candidates.length);
  const duplicateCount = useImporting((state) => state.duplicates.size);
  const playlistNames = playlists.slice(0, MAX_LISTED_PLAYLISTS).map(({ name }) => name);

  return (
    <View style={styles.header}>
      {playlists.length > 0 && (
        <Hero style={styles.hero}>
          <ListMusic color={colors.text} size={24} />
          <View style={styles.heroText}>
            <Words look="secondary" color={colors.text}>
              {t('importing.playlists', { count: playlists.length })}
            </Words>
            <Words look="subheading" numberOfLines={2}>
              {playlistNames.join(' · ')}
            </Words>
          </View>
        </Hero>
      )}
      <ImportFailures />
      {duplicateCount > 0 && (
        <Banner message={t('importing.duplicateCount', { count: duplicateCount })} />
      )}
      {songCount >= SEARCH_MIN_SONG_COUNT && (
        <SearchField
          label={t('importing.search')}
          placeholder={t('library.searchHint')}
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
  hero: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  heroText: { flex: 1 },
});
