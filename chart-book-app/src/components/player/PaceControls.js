import Metronome from 'lucide-react-native/icons/metronome';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../constants/look.js';
import { styleById } from '../../music/band/styles.js';
import { RANGES } from '../../music/limits.js';
import RangeSlider from '../common/RangeSlider.js';
import Stepper from '../common/Stepper.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import { useDraggedValue } from './useDraggedValue.js';
import { useTapTempo } from './useTapTempo.js';

/** Tempo by steps, by tapping and by slider, and the repeats. */
export default function PaceControls({ open: { settings, changeSettings } }) {
  const { t } = useTranslation();
  const setTempo = (tempo) => changeSettings({ tempo, isTempoChosen: true });
  const slider = useDraggedValue(settings.tempo, setTempo);
  const { isTapping, handleTap } = useTapTempo(setTempo);
  const tempo = slider.value;
  const usual = { tempo: styleById(settings.styleId).tempo };

  return (
    <>
      <View style={styles.pair}>
        <View style={[styles.card, styles.tempoCard]}>
          <Words look="small" numberOfLines={1} style={styles.caption}>
            {t(isTapping ? 'player.keepTapping' : 'player.tempoCaption')}
          </Words>
          <Stepper label={t('player.tempo')} value={tempo} range={RANGES.tempo} onChange={setTempo}>
            <Touchable
              label={t('player.tapTempo', { tempo })}
              onPress={handleTap}
              style={styles.pad}
            >
              <Words style={styles.number}>{tempo}</Words>
            </Touchable>
          </Stepper>
        </View>
        <View style={styles.card}>
          <Words look="small" style={styles.caption}>
            {t('player.repeats')}
          </Words>
          <Stepper
            label={t('player.repeats')}
            value={settings.repeats}
            range={RANGES.repeats}
            onChange={(repeats) => changeSettings({ repeats })}
          >
            <Words aria-live="polite" style={styles.number}>
              {settings.repeats}
            </Words>
          </Stepper>
        </View>
      </View>
      <View style={styles.sliderCard}>
        <Metronome color={colors.teal} size={22} />
        <RangeSlider
          label={t('player.tempo')}
          valueText={t('player.bpm', { tempo })}
          range={RANGES.tempo}
          style={styles.slider}
          {...slider}
        />
        <Touchable
          label={t('player.useUsualTempo', usual)}
          onPress={() => changeSettings({ ...usual, isTempoChosen: false })}
          style={styles.usual}
        >
          <Words look="secondary" color={colors.violetText}>
            {t('player.usualTempo', usual)}
          </Words>
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  card: {
    flex: 1,
    gap: space.xs,
    padding: 6,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  tempoCard: { minWidth: 156 },
  caption: { marginTop: 2, marginLeft: 6 },
  pad: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 24, fontWeight: 'bold', color: colors.teal, fontVariant: ['tabular-nums'] },
  sliderCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  slider: { flex: 1 },
  usual: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 12 },
});
