import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { keyDistance } from '../../music/theory/keys.js';
import { usePreferences } from '../../stores/hooks.js';
import { useScreenShape } from '../common/useScreenShape.js';
import Words from '../common/Words.js';
import DiagramBar from './DiagramBar.js';
import ScaleLine from './ScaleLine.js';
import { stripSize } from './stripSize.js';
import { useStudy } from './useStudy.js';

/** From what is read to what the band plays: up for a capo, and down for a transposing horn. */
function soundingShift({ displayKey, soundingKey, settings }) {
  const upward = keyDistance(displayKey, soundingKey);
  return upward > settings.capo ? upward - 12 : upward;
}

export default function StudyPanel({
  open,
  displayKey,
  selectedMeasure,
  showDiagrams,
  showScales,
}) {
  const { t } = useTranslation();
  const instrument = usePreferences((state) => state.diagramInstrument);
  const size = stripSize(useScreenShape());
  const study = useStudy(open, displayKey, selectedMeasure);
  return (
    <View style={[styles.panel, size.isColumn && { width: size.columnWidth }]}>
      {!study.current && <Words look="secondary">{t('learn.strip.noChords')}</Words>}
      {study.current && showDiagrams && (
        <DiagramBar study={study} instrument={instrument} shift={soundingShift(open)} size={size} />
      )}
      {study.current && showScales ? (
        <ScaleLine study={study} hasSteppers={!(size.isColumn && showDiagrams)} />
      ) : (
        <View style={styles.foot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: space.xs, paddingLeft: space.sm, backgroundColor: colors.page },
  foot: { height: space.sm },
});
