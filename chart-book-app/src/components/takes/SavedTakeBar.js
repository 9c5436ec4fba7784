import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headphones from 'lucide-react-native/icons/headphones';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, tint } from '../../constants/look.js';
import { useStores, useTakes } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import Words from '../common/Words.js';
import { useTakesOf } from './useTakesOf.js';

/** Confirms the take that was just saved for `songId`, and plays it back in one tap. */
export default function SavedTakeBar({ songId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissSavedTake, listen } = useStores().takes.getState();
  const savedTakeId = useTakes((state) => state.savedTakeId);
  const take = useTakesOf(songId).find(({ id }) => id === savedTakeId);
  if (!take) return null;

  function handleListen() {
    navigation.navigate('Recordings', { songId });
    listen(take);
  }

  return (
    <View style={styles.bar}>
      <CircleCheck color={colors.teal} size={18} />
      <Words look="secondary" role="alert" color={colors.text} style={styles.message}>
        {t('takes.saved', { name: take.name })}
      </Words>
      <Button
        kind="plain"
        icon={Headphones}
        label={t('takes.listenTo', { name: take.name })}
        text={t('takes.listen')}
        onPress={handleListen}
      />
      <IconButton bare icon={X} label={t('takes.dismiss')} onPress={dismissSavedTake} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: 12,
    backgroundColor: tint(colors.teal, 0.12),
  },
  message: { flex: 1, marginLeft: space.sm },
});
