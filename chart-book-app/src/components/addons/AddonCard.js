import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors, radius, space, tint } from '../../constants/look.js';
import Button from '../common/Button.js';
import Group from '../common/Group.js';
import Words from '../common/Words.js';
import { useAddon } from './useAddon.js';

/** One pack on the Add-ons screen. Its children are its preview. */
export default function AddonCard({ addonId, icon: Icon, color, onUnlock, children }) {
  const { t } = useTranslation();
  const { isLocked, unlock } = useAddon(addonId);
  const name = t(`learn.addons.${addonId}.name`);

  async function handleUnlock() {
    if (await unlock()) onUnlock?.(name);
  }

  return (
    <Group>
      <View style={styles.head}>
        <View style={[styles.disc, { backgroundColor: tint(color, 0.16) }]}>
          <Icon color={color} size={22} />
        </View>
        <Words look="subheading" role="heading" aria-level={2} style={styles.name}>
          {name}
        </Words>
        {isLocked ? (
          <Button
            text={t('learn.addons.unlock')}
            label={t('learn.addons.unlockPack', { name })}
            onPress={handleUnlock}
          />
        ) : (
          <View role="status" style={styles.unlocked}>
            <CircleCheck color={colors.violetText} size={18} />
            <Words look="secondary" color={colors.violetText}>
              {t('learn.addons.unlocked')}
            </Words>
          </View>
        )}
      </View>
      <Words look="secondary">{t(`learn.addons.${addonId}.about`)}</Words>
      {children}
    </Group>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  disc: { padding: 9, borderRadius: radius.round },
  name: { flex: 1 },
  unlocked: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
