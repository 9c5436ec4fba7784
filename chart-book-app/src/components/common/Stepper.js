import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { clamp } from '../../music/limits.js';
import RepeatingButton from './RepeatingButton.js';
import Words from './Words.js';

/** A number between − and +, within `range`. Children take the place of the number. */
export default function Stepper({
  label,
  value,
  text = value,
  range,
  step = 1,
  onChange,
  style,
  children,
}) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={[styles.stepper, style]}>
      <RepeatingButton
        icon={Minus}
        label={t('common.decrease', { name: label })}
        disabled={value <= range.min}
        onPress={() => onChange(clamp(value - step, range))}
      />
      {children ?? (
        <Words look="heading" aria-live="polite" color={colors.teal} style={styles.number}>
          {text}
        </Words>
      )}
      <RepeatingButton
        icon={Plus}
        label={t('common.increase', { name: label })}
        disabled={value >= range.max}
        onPress={() => onChange(clamp(value + step, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  number: { minWidth: 36, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
