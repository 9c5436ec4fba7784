import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import IconButton from '../common/IconButton.js';
import RecordButton from '../takes/RecordButton.js';
import PauseButton from './PauseButton.js';
import PlayButton from './PlayButton.js';
import TransportWords from './TransportWords.js';

export default function TransportBar({ open, fromMeasure, width, isExpanded, onToggle, style }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('player.transport')} style={[styles.bar, style]}>
      <View style={styles.row}>
        <PlayButton open={open} fromMeasure={fromMeasure} />
        <TransportWords open={open} barWidth={width} onPress={onToggle} />
        <PauseButton ownerId={open.id} />
        <RecordButton key={open.id} open={open} fromMeasure={fromMeasure} />
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          label={t(isExpanded ? 'player.hideControls' : 'player.showControls')}
          aria-expanded={isExpanded}
          onPress={onToggle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', backgroundColor: colors.transport },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
});
