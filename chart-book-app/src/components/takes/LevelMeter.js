import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/look.js';
import { clamp } from '../../music/limits.js';
import { useTakes } from '../../stores/hooks.js';

const LAMPS = [...Array(15).fill(colors.teal), ...Array(4).fill(colors.gold), colors.dangerText];
const DECIBELS_A_LAMP = 2.5;

const lampsFor = (peak) =>
  clamp(Math.round(LAMPS.length + (20 * Math.log10(peak)) / DECIBELS_A_LAMP), {
    min: 0,
    max: LAMPS.length,
  });

export default function LevelMeter() {
  const { t } = useTranslation();
  const lit = useTakes(({ inputPeak }) => lampsFor(inputPeak));

  return (
    <View
      accessible
      role="meter"
      aria-label={t('takes.level')}
      aria-valuemin={0}
      aria-valuemax={LAMPS.length}
      aria-valuenow={lit}
      style={styles.meter}
    >
      {LAMPS.map((color, index) => (
        <View key={index} style={[styles.lamp, index < lit && { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, maxWidth: 320, flexDirection: 'row', gap: 2 },
  lamp: { flex: 1, height: 12, borderRadius: 2, backgroundColor: colors.strongBorder },
});
