import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, tint } from '../../constants/look.js';
import { useTakes } from '../../stores/hooks.js';
import { clockTime } from '../../utils/clockTime.js';
import Words from '../common/Words.js';
import LevelMeter from './LevelMeter.js';
import SavedTakeBar from './SavedTakeBar.js';

/** Shows the take in progress, then the saved take. Blurring the screen ends the take. */
export default function RecordingStatus({ songId }) {
  const { t } = useTranslation();
  const phase = useTakes((state) => state.phase);
  const seconds = useTakes((state) => state.recordedSeconds);
  const leaveChart = useTakes((state) => state.leaveChart);

  useFocusEffect(useCallback(() => leaveChart, [leaveChart]));

  if (phase === 'idle') return <SavedTakeBar songId={songId} />;
  return (
    <View style={styles.strip}>
      <Mic color={colors.dangerText} size={18} />
      <Words look="secondary" role="status" color={colors.text}>
        {t(`takes.${phase}`)}
      </Words>
      {phase === 'recording' && (
        <>
          <Words look="secondary" role="timer" color={colors.dangerText} style={styles.time}>
            {clockTime(seconds)}
          </Words>
          <LevelMeter />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: tint(colors.danger, 0.16),
  },
  time: { fontWeight: 'bold', fontVariant: ['tabular-nums'] },
});
