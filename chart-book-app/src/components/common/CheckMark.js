import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';

export default function CheckMark({ checked }) {
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Check color={colors.text} size={16} strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: space.lg,
    height: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.hintText,
  },
  checked: { borderColor: colors.violet, backgroundColor: colors.violet },
});
