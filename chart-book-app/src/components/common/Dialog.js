import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import Button from './Button.js';
import Overlay from './Overlay.js';
import Words from './Words.js';

/**
 * A question, open while it is mounted. `actions` are Button props. A button that closes it comes
 * first, unless `closeLabel` is null.
 */
export default function Dialog({ title, message, actions = [], closeLabel, onClose, children }) {
  const { t } = useTranslation();
  const close = { label: closeLabel ?? t('common.cancel'), kind: 'secondary', onPress: onClose };
  const buttons = closeLabel === null ? actions : [close, ...actions];
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <Words look="heading" role="heading">
            {title}
          </Words>
          {message ? <Words color={colors.secondaryText}>{message}</Words> : null}
          {children}
          <View style={buttons.length > 2 ? styles.stacked : styles.sideBySide}>
            {buttons.map((button) => (
              <Button key={button.label} style={styles.action} {...button} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: radius.group,
    backgroundColor: colors.panel,
  },
  body: { gap: space.md, padding: space.lg },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    marginTop: space.sm,
  },
  stacked: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.sm },
  action: { flexGrow: 1 },
});
