import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { MIX_RANGES } from '../../music/formats/takeMix.js';
import { useTakes } from '../../stores/hooks.js';
import RangeSlider from '../common/RangeSlider.js';
import Stepper from '../common/Stepper.js';
import SwitchRow from '../common/SwitchRow.js';
import Words from '../common/Words.js';

const OFFSET_STEP_MS = 5;

/** The chosen take's mix. A change is heard as it is made, and stored when the finger lifts. */
export default function TakeMixControls({ songId, takeId }) {
  const { t } = useTranslation();
  const { withBand, balance, offsetMs } = useTakes((state) => state.mix);
  const tryMix = useTakes((state) => state.tryMix);
  const changeTake = useTakes((state) => state.changeTake);

  function keep(values) {
    tryMix(values);
    changeTake(songId, takeId, values);
  }

  const sliderOf = (field) => ({
    range: MIX_RANGES[field],
    onChange: (value) => tryMix({ [field]: value }),
    onRelease: (value) => keep({ [field]: value }),
    style: styles.fill,
  });
  const offsetText = t('takes.timingValue', { sign: offsetMs > 0 ? '+' : '', offset: offsetMs });

  return (
    <>
      <SwitchRow
        label={t('takes.withBand')}
        value={withBand}
        onChange={(value) => keep({ withBand: value })}
      />
      {withBand && (
        <>
          <View style={[styles.panel, styles.line]}>
            <Words look="secondary">{t('takes.band')}</Words>
            <RangeSlider
              label={t('takes.balance')}
              value={balance}
              valueText={t('takes.balanceValue', { percent: balance })}
              step={2}
              color={colors.strongBorder}
              {...sliderOf('balance')}
            />
            <Words look="secondary">{t('takes.you')}</Words>
          </View>
          <View style={[styles.panel, styles.timing]}>
            <View style={styles.line}>
              <Words style={styles.fill}>{t('takes.timing')}</Words>
              <Words look="strong" color={colors.teal}>
                {offsetText}
              </Words>
            </View>
            <Stepper
              label={t('takes.timing')}
              value={offsetMs}
              range={MIX_RANGES.offsetMs}
              step={OFFSET_STEP_MS}
              onChange={(value) => keep({ offsetMs: value })}
            >
              <RangeSlider
                label={t('takes.timing')}
                value={offsetMs}
                valueText={offsetText}
                step={OFFSET_STEP_MS}
                {...sliderOf('offsetMs')}
              />
            </Stepper>
            <Words look="small">{t('takes.timingHint')}</Words>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 12, borderRadius: radius.row, backgroundColor: colors.row },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  timing: { gap: space.sm, paddingVertical: 12 },
  fill: { flex: 1 },
});
