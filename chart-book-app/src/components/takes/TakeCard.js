import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../constants/look.js';
import { useServices, useStores, useTakes } from '../../stores/hooks.js';
import IconButton from '../common/IconButton.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import TakeActions from './TakeActions.js';
import TakeMixControls from './TakeMixControls.js';
import TakeWaveform from './TakeWaveform.js';

/** A restored take has its sound here only if recordings were backed up. */
function useIsHere(id) {
  const { takeFiles } = useServices();
  const [isHere, setHere] = useState(true);
  useEffect(() => {
    takeFiles.has(id).then(setHere, () => setHere(false));
  }, [takeFiles, id]);
  return isHere;
}

/** The chosen take opens out to show its mix and what can be done with it. */
export default function TakeCard({ open, take }) {
  const { t } = useTranslation();
  const { choose, listen, pauseListening, stopListening } = useStores().takes.getState();
  const isChosen = useTakes((state) => state.chosenId === take.id);
  const isListening = useTakes((state) => state.chosenId === take.id && state.isListening);
  const isHere = useIsHere(take.id);
  const when = t('takes.madeAt', { date: new Date(take.createdAt) });
  const Chevron = isChosen ? ChevronUp : ChevronDown;

  return (
    <View style={[styles.card, isChosen && styles.chosen]}>
      <Touchable
        label={take.name}
        accessibilityHint={when}
        aria-expanded={isChosen}
        style={styles.line}
        onPress={() => (isChosen ? stopListening() : choose(take))}
      >
        <View style={styles.texts}>
          <Words look="strong" numberOfLines={isChosen ? 3 : 1}>
            {take.name}
          </Words>
          <Words look="secondary">{when}</Words>
          {!isHere && <Words look="error">{t('takes.elsewhere')}</Words>}
        </View>
        <Chevron color={colors.text} size={20} />
      </Touchable>
      <View style={styles.line}>
        <IconButton
          icon={isListening ? Pause : Play}
          label={t(isListening ? 'takes.pause' : 'takes.play', { name: take.name })}
          color={colors.page}
          fill={colors.page}
          style={styles.play}
          onPress={() => (isListening ? pauseListening() : listen(take))}
        />
        <TakeWaveform take={take} />
      </View>
      {isChosen && isHere && <TakeMixControls songId={open.id} takeId={take.id} />}
      {isChosen && <TakeActions open={open} take={take} isHere={isHere} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: 12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.violet },
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 1 },
  play: { backgroundColor: colors.teal },
});
