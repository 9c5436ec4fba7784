import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { styleById } from '../../music/band/styles.js';
import { usePlayer } from '../../stores/hooks.js';
import Words from '../common/Words.js';
import { usePlayerStatus } from './usePlayback.js';
import { useSlowLoading } from './useSlowLoading.js';

// The transport widths that these need while the Pause button is shown.
const FULL_DETAIL_WIDTH = 380;
const ONE_LINE_TITLE_WIDTH = 350;

function describePlace(t, bar, repeats, isShort) {
  if (!bar && isShort) return t('player.passShort', { pass: 1, repeats });
  if (!bar) return t('player.times', { count: repeats });
  if (bar.isCountIn) return t('player.countingIn');
  const pass = bar.pass + 1;
  return t(isShort ? 'player.passShort' : 'player.pass', {
    pass,
    repeats: Math.max(pass, repeats),
  });
}

/** The style, the tempo and the pass. A tap here is a larger target for the arrow beside it. */
export default function TransportWords({ open: { id, settings }, barWidth, onPress }) {
  const { t } = useTranslation();
  const bar = usePlayer((state) => (state.ownerId === id ? state.bar : null));
  const isLoading = useSlowLoading(id);
  const showsPause = usePlayerStatus(id) !== 'stopped';
  const isShort = showsPause && barWidth < FULL_DETAIL_WIDTH;
  const isCompact = showsPause && barWidth < ONE_LINE_TITLE_WIDTH;
  const detailStyle = [styles.detail, isCompact && styles.compactDetail];
  const place = describePlace(t, bar, settings.repeats, isShort);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.words}>
      <Words
        look="strong"
        numberOfLines={isCompact ? 2 : 1}
        style={isCompact && styles.compactTitle}
      >
        {isLoading ? t('player.loading') : styleById(settings.styleId).name}
      </Words>
      <Words look="secondary" numberOfLines={1} style={detailStyle}>
        <Words color={colors.teal} style={[detailStyle, styles.tempo]}>
          {bar?.tempo ?? settings.tempo}
        </Words>
        {t(isShort ? 'player.afterTempoShort' : 'player.afterTempo', { place })}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, marginLeft: space.xs },
  compactDetail: { fontSize: 12 },
  compactTitle: { fontSize: 13, lineHeight: 15 },
  detail: { fontSize: 13, fontVariant: ['tabular-nums'] },
  tempo: { fontWeight: 'bold' },
});
