import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { TOUCH_TARGET, colors, space } from '../../constants/look.js';
import { WAVEFORM_TOP } from '../../music/formats/takeLevels.js';
import { clamp } from '../../music/limits.js';
import { useStores, useTakes } from '../../stores/hooks.js';
import { clockTime } from '../../utils/clockTime.js';
import { adjustable } from '../common/adjustable.js';
import Words from '../common/Words.js';

const REDRAW_MS = 100;
const NUDGE_SECONDS = 5;
const DRAG_START = 8;
const LOWEST_COLUMN = 5;

const outline = (heights, firstColumn) =>
  heights
    .map((level, index) => {
      const height = Math.max(LOWEST_COLUMN, level);
      return `M${firstColumn + index + 0.2} ${(WAVEFORM_TOP - height) / 2}h0.6v${height}h-0.6z`;
    })
    .join('');

function useHeardSeconds(id) {
  const { takes } = useStores();
  const isListening = useTakes((state) => state.chosenId === id && state.isListening);
  const resting = useTakes((state) => (state.chosenId === id ? state.restingSeconds : 0));
  const [heard, setHeard] = useState(null);

  useEffect(() => {
    if (!isListening) return;
    const timer = setInterval(() => setHeard(takes.getState().heardSeconds()), REDRAW_MS);
    return () => {
      clearInterval(timer);
      setHeard(null);
    };
  }, [isListening, resting, takes]);

  return heard ?? resting;
}

/** A take's shape and how far it has played. A tap or a drag along it seeks. */
export default function TakeWaveform({ take }) {
  const { t } = useTranslation();
  const { durationSec, waveform = [] } = take;
  const seek = useTakes((state) => state.seek);
  const heardSeconds = useHeardSeconds(take.id);
  const [draggedTo, setDraggedTo] = useState(null);
  const [width, setWidth] = useState(1);

  const range = { min: 0, max: durationSec };
  const seconds = clamp(draggedTo ?? heardSeconds, range);
  const secondsAt = ({ x }) => clamp((x / width) * durationSec, range);
  const handleRelease = (touch, isMeant) => isMeant && seek(take, secondsAt(touch));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_START, DRAG_START])
      .onUpdate((touch) => setDraggedTo(secondsAt(touch)))
      .onEnd(handleRelease)
      .onFinalize(() => setDraggedTo(null)),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_START).onEnd(handleRelease)
  );
  const played = Math.round((waveform.length * seconds) / durationSec);

  return (
    <View
      style={styles.row}
      {...adjustable({
        label: t('takes.position', { name: take.name }),
        value: seconds,
        valueText: t('takes.positionValue', {
          heard: clockTime(seconds),
          length: clockTime(durationSec),
        }),
        range,
        onNudge: (direction) => seek(take, clamp(seconds + direction * NUDGE_SECONDS, range)),
      })}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.shape}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${waveform.length} ${WAVEFORM_TOP}`}
            preserveAspectRatio="none"
          >
            <Path d={outline(waveform.slice(0, played), 0)} fill={colors.teal} />
            <Path d={outline(waveform.slice(played), played)} fill={colors.hintText} />
          </Svg>
        </View>
      </GestureDetector>
      <View>
        {seconds > 0 && (
          <Words look="secondary" color={colors.teal} style={styles.time}>
            {clockTime(seconds)}
          </Words>
        )}
        <Words look="secondary" style={styles.time}>
          {clockTime(durationSec)}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shape: { flex: 1, height: TOUCH_TARGET, paddingVertical: space.xs },
  time: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
