import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../constants/look.js';
import { usePlayer } from '../../stores/hooks.js';
import Touchable from '../common/Touchable.js';
import BeatDots from './BeatDots.js';
import { usePlayerStatus } from './usePlayback.js';

/** Pause, over the beat dots, while the band plays, and Resume while it waits. */
export default function PauseButton({ ownerId }) {
  const { t } = useTranslation();
  const status = usePlayerStatus(ownerId);
  const pause = usePlayer((state) => state.pause);
  const resume = usePlayer((state) => state.resume);
  if (status === 'stopped') return null;

  const isPaused = status === 'paused';
  const Icon = isPaused ? Play : Pause;
  return (
    <Touchable
      label={t(isPaused ? 'player.resume' : 'player.pause')}
      onPress={isPaused ? resume : pause}
      style={[styles.button, isPaused && styles.paused]}
    >
      <Icon color={colors.text} fill={colors.text} size={18} />
      {!isPaused && <BeatDots />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.control,
  },
  paused: { backgroundColor: colors.violet },
});
