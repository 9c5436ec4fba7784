import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { usePreferences } from '../../stores/hooks.js';
import ChipGroup from '../common/ChipGroup.js';
import Words from '../common/Words.js';
import { instrumentOptions } from '../diagrams/instrumentOptions.js';

/** One tap both turns diagrams on and picks their instrument, before a first exercise is opened. */
export default function DiagramChoice() {
  const { t } = useTranslation();
  const shown = usePreferences((state) => (state.showDiagrams ? state.diagramInstrument : null));
  const change = usePreferences((state) => state.change);
  const label = t('learn.exercises.diagramsFor');

  const handleChange = (diagramInstrument) =>
    change(diagramInstrument ? { showDiagrams: true, diagramInstrument } : { showDiagrams: false });

  return (
    <View style={styles.choice}>
      <Words look="secondary">{label}</Words>
      <ChipGroup
        scrolls
        label={label}
        options={[{ value: null, label: t('learn.exercises.noDiagrams') }, ...instrumentOptions(t)]}
        value={shown}
        onChange={handleChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.sm },
});
