import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../constants/look.js';
import { styleById } from '../../music/band/styles.js';
import { printedKey } from '../../music/theory/keys.js';
import { barNumbersOf } from '../chart/spans.js';
import BackHeader from '../common/BackHeader.js';
import IconButton from '../common/IconButton.js';
import KeyBadge from '../common/KeyBadge.js';
import Touchable from '../common/Touchable.js';

function subtitleOf(song, { loop, fromMeasure }, t) {
  if (loop) return t('chart.loop.looping', barNumbersOf(loop));
  if (fromMeasure !== undefined) return t('chart.startsAt', { bar: fromMeasure + 1 });
  return [song.composer, song.styleLabel || styleById(song.styleId).name]
    .filter(Boolean)
    .join(' · ');
}

export default function ChartHeader({
  open,
  displayKey,
  choice,
  isOnStage,
  onTranspose,
  onStageChange,
  children,
}) {
  const { t } = useTranslation();
  return (
    <BackHeader title={open.song.title} subtitle={subtitleOf(open.song, choice, t)}>
      {children}
      <Touchable
        label={t('chart.key.badge', { key: printedKey(displayKey) })}
        onPress={onTranspose}
        style={styles.key}
      >
        <KeyBadge songKey={displayKey} icon={open.pinnedKey && Pin} />
      </Touchable>
      <IconButton
        bare
        icon={isOnStage ? Minimize2 : Maximize2}
        label={t(isOnStage ? 'chart.stage.leave' : 'chart.stage.enter')}
        onPress={() => onStageChange(!isOnStage)}
      />
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  key: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
