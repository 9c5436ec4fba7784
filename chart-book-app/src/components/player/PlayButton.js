import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/look.js';
import { usePlayer, useServices } from '../../stores/hooks.js';
import IconButton from '../common/IconButton.js';
import { usePlayerStatus, usePreload } from './usePlayback.js';

export default function PlayButton({ open, fromMeasure }) {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const status = usePlayerStatus(open.id);
  const playOpen = usePlayer((state) => state.playOpen);
  const stop = usePlayer((state) => state.stop);
  usePreload(open, fromMeasure);

  const isStopped = status === 'stopped';
  const isPlaying = !isStopped && status !== 'paused';
  const iconColor = isPlaying ? colors.page : colors.text;
  return (
    <IconButton
      icon={isStopped ? Play : Square}
      color={iconColor}
      fill={iconColor}
      label={t(isStopped ? 'player.play' : 'player.stop')}
      onPressIn={() => speaker.wake()}
      onPress={() => (isStopped ? playOpen(open, fromMeasure) : stop())}
      style={[styles.button, isStopped && styles.stopped, isPlaying && styles.playing]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 52, height: 52 },
  stopped: { backgroundColor: colors.violet },
  playing: { backgroundColor: colors.teal },
});
