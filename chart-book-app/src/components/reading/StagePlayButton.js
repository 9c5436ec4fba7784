import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/look.js';
import { usePlayer, useStores } from '../../stores/hooks.js';
import IconButton from '../common/IconButton.js';

/** Starts and stops the band while the player is out of sight. */
export default function StagePlayButton({ open, fromMeasure }) {
  const { t } = useTranslation();
  const { player } = useStores();
  const isOn = usePlayer((state) => state.ownerId === open.id && state.status !== 'stopped');
  return isOn ? (
    <IconButton
      bare
      icon={Square}
      label={t('chart.stage.stop')}
      color={colors.teal}
      fill={colors.teal}
      onPress={() => player.getState().stop()}
    />
  ) : (
    <IconButton
      bare
      icon={Play}
      label={t('chart.stage.play')}
      onPress={() => player.getState().playOpen(open, fromMeasure)}
    />
  );
}
