import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { TOUCH_TARGET, colors, radius, space, textStyles } from '../../constants/look.js';
import IconButton from './IconButton.js';

/** Its children sit at the right end of the box. */
export default function SearchField({ label, placeholder, value, onChangeText, style, children }) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, style]}>
      <Search color={colors.secondaryText} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.hintText}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {value ? (
        <IconButton
          bare
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: radius.listRow,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.row,
  },
  focused: { borderColor: colors.violetText },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
