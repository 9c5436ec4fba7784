import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { printedKey } from '../../music/theory/keys.js';
import { useOpenSong } from '../../stores/useOpenSong.js';
import IconButton from '../common/IconButton.js';
import Words from '../common/Words.js';

/** Where the song stands in its set, and what comes next. */
export default function SetListBar({ setList: { playlist, place, step }, style }) {
  const { t } = useTranslation();
  const { songIds, name } = playlist;
  const next = useOpenSong(songIds[place + 1], playlist.id);
  const isLast = place === songIds.length - 1;
  return (
    <View style={[styles.bar, style]}>
      <IconButton
        bare
        icon={SkipBack}
        label={t('chart.stage.previous')}
        disabled={place === 0}
        onPress={() => step(-1)}
      />
      <View style={styles.texts}>
        <Words look="small" numberOfLines={1} style={styles.text}>
          {t('chart.stage.place', { place: place + 1, total: songIds.length, name })}
        </Words>
        <Words look="secondary" color={colors.text} numberOfLines={1} style={styles.text}>
          {isLast && t('chart.stage.lastSong')}
          {next &&
            t('chart.stage.upNext', { title: next.song.title, key: printedKey(next.displayKey) })}
        </Words>
      </View>
      <IconButton
        bare
        icon={SkipForward}
        label={t('chart.stage.next')}
        disabled={isLast}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  texts: { flex: 1 },
  text: { textAlign: 'center' },
});
