import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, space } from '../../constants/look.js';
import { hasKnownTones } from '../../music/theory/chordTones.js';
import { scalesFor } from '../../music/theory/scales.js';
import UnlockTile from '../addons/UnlockTile.js';
import { useAddon } from '../addons/useAddon.js';
import ChordSymbol from '../chart/ChordSymbol.js';
import { spokenChord } from '../chart/spokenChord.js';
import IconButton from '../common/IconButton.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import ScaleSheet from './ScaleSheet.js';
import { CARD_GAP } from './stripSize.js';
import { printedNotes, scaleTitle } from './wording.js';

function describeScale(change, isLocked, t) {
  if (!hasKnownTones(change.chord)) return { title: t('learn.strip.unknownChord') };
  if (isLocked) return { title: t('learn.strip.scaleLocked') };
  const [scale] = scalesFor(change.chord, change);
  return { title: scaleTitle(scale, t), detail: printedNotes(scale.notes) };
}

/** The first choice for the current chord. While locked, it keeps to the song's opening chords. */
export default function ScaleLine({ study, hasSteppers }) {
  const { t } = useTranslation();
  const { isLocked } = useAddon('scales');
  // The sheet stays on the chord that was tapped while the band moves on.
  const [opened, setOpened] = useState(null);
  const { current, previewed, isPlaying, stepBy } = study;
  const isPreviewed = previewed.some(({ symbol }) => symbol === current.symbol);
  const { title, detail } = describeScale(current, isLocked && !isPreviewed, t);

  return (
    <View style={styles.line}>
      <Touchable
        label={t('learn.strip.scale', { chord: spokenChord(current.chord, t), title })}
        accessibilityHint={detail}
        onPress={() => setOpened(current)}
        style={styles.scale}
      >
        <View aria-hidden>
          <ChordSymbol chord={current.chord} size={20} maxWidth={56} />
        </View>
        <View style={styles.texts}>
          <Words look="secondary" color={colors.teal} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Words>
          <Words look="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {detail}
          </Words>
        </View>
      </Touchable>
      {isLocked && hasSteppers && <UnlockTile addonId="scales" isSlim style={styles.unlock} />}
      {!isLocked && hasSteppers && !isPlaying && (
        <View style={styles.steppers}>
          <IconButton
            bare
            icon={ChevronLeft}
            label={t('learn.strip.previous')}
            onPress={() => stepBy(-1)}
          />
          <IconButton
            bare
            icon={ChevronRight}
            label={t('learn.strip.next')}
            onPress={() => stepBy(1)}
          />
        </View>
      )}
      {opened && <ScaleSheet change={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  scale: {
    flex: 1,
    minWidth: 160,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  steppers: { flexDirection: 'row' },
  unlock: { marginVertical: space.xs, marginHorizontal: CARD_GAP },
});
