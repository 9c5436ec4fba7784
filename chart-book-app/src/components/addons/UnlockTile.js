import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, colors, radius, space } from '../../constants/look.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import { useAddon } from './useAddon.js';

/** Stands where locked content would be, and unlocks it there. A slim one leaves out the offer. */
export default function UnlockTile({ addonId, isSlim, style }) {
  const { t } = useTranslation();
  const { unlock } = useAddon(addonId);
  return (
    <Touchable
      label={t('learn.addons.unlockPack', { name: t(`learn.addons.${addonId}.name`) })}
      onPress={unlock}
      style={[styles.tile, isSlim && styles.slim, style]}
    >
      <Lock color={colors.violetText} size={16} />
      <Words color={colors.violetText} maxFontSizeMultiplier={1.1} style={styles.action}>
        {t(isSlim ? 'learn.addons.unlock' : 'learn.addons.unlockFree')}
      </Words>
      {!isSlim && (
        <Words look="small" maxFontSizeMultiplier={1.1} style={styles.offer}>
          {t(`learn.addons.${addonId}.offer`)}
        </Words>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.listRow,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.violetText,
  },
  slim: { flexDirection: 'row', gap: space.xs, paddingHorizontal: 12 },
  action: { fontSize: 14, fontWeight: '600', textAlign: 'center' },
  offer: { textAlign: 'center' },
});
