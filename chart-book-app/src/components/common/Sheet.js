import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/look.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import OverlayTransition from './OverlayTransition.js';
import { useScreenShape } from './useScreenShape.js';
import Words from './Words.js';

/**
 * Rises from the bottom of a phone and floats on a tablet. It is open while it is mounted. The
 * children scroll above the `footer`; with `holdsList` they get a fixed height to scroll in
 * themselves. A dialog over a sheet must be one of its children, or iOS will not present it.
 */
export default function Sheet({ title, subtitle, footer, holdsList, onClose, children }) {
  const { t } = useTranslation();
  const { isWide, isShort } = useScreenShape();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} atBottom={!isWide} onClose={onClose}>
      <OverlayTransition
        style={[
          styles.sheet,
          isShort && styles.fullHeight,
          holdsList && styles.tall,
          isWide ? styles.floating : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.head, isShort && styles.compact]}>
          <View style={styles.fill}>
            <Words look="heading" role="heading" numberOfLines={2}>
              {title}
            </Words>
            {subtitle ? (
              <Words look="secondary" numberOfLines={2}>
                {subtitle}
              </Words>
            ) : null}
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {holdsList ? (
          <View style={[styles.body, styles.list]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={[styles.footer, isShort && styles.compact]}>{footer}</View> : null}
      </OverlayTransition>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
    backgroundColor: colors.panel,
  },
  fullHeight: { maxHeight: '96%' },
  compact: { paddingVertical: space.sm },
  tall: { height: '100%' },
  list: { flex: 1, paddingBottom: 0 },
  floating: { borderRadius: radius.group },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fill: { flex: 1 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
