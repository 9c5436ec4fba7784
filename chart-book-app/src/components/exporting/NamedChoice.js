import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import ChipGroup from '../common/ChipGroup.js';
import Words from '../common/Words.js';

/** Chips under a caption. `name` is the key of the caption's text and of the choices' texts. */
export default function NamedChoice({ name, choices, value, disabled, onChange }) {
  const { t } = useTranslation();
  const label = t(`exporting.${name}.label`);
  const options = choices.map((choice) => ({
    value: choice,
    label: t(`exporting.${name}.${choice}`),
    disabled: disabled && choice !== value,
  }));

  return (
    <View style={styles.choice}>
      <Words look="secondary">{label}</Words>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs },
});
