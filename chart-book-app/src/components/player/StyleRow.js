import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { isStyleLocked } from '../../music/band/styleChoice.js';
import { usePlayer, usePreferences } from '../../stores/hooks.js';
import IconButton from '../common/IconButton.js';
import Row from '../common/Row.js';

/** A style to choose, or to unlock, and to hear first. */
export default function StyleRow({ bandStyle, isChosen, onChoose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, timeSig, tempo, addonId } = bandStyle;
  const isLocked = usePreferences((state) => isStyleLocked(bandStyle, state.unlockedAddons));
  const isSounding = usePlayer((state) => state.previewStyleId === id);
  const previewStyle = usePlayer((state) => state.previewStyle);
  const stopPreview = usePlayer((state) => state.stopPreview);

  const ink = isSounding ? colors.page : colors.text;
  return (
    <View style={[styles.frame, isChosen && styles.chosen]}>
      {isLocked ? (
        <Row
          label={name}
          aria-label={t('player.style.locked', { name })}
          detail={t('player.style.lockedDetail', { timeSig, tempo })}
          onPress={() => navigation.navigate('Addons', { addonId })}
          style={styles.row}
        >
          <Lock color={colors.gold} size={18} />
        </Row>
      ) : (
        <Row
          role="radio"
          aria-checked={isChosen}
          label={name}
          detail={t('player.style.detail', { timeSig, tempo })}
          onPress={() => onChoose(bandStyle)}
          style={styles.row}
        >
          {isChosen && <Check color={colors.onVioletTile} size={20} />}
        </Row>
      )}
      <IconButton
        icon={isSounding ? Square : Play}
        color={ink}
        fill={isSounding ? ink : 'none'}
        label={t(isSounding ? 'player.style.stopPreview' : 'player.style.preview', { name })}
        onPress={() => (isSounding ? stopPreview() : previewStyle(bandStyle))}
        style={isSounding && styles.sounding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.row,
    backgroundColor: colors.row,
  },
  chosen: { borderColor: colors.violet, backgroundColor: colors.violetTile },
  row: { flex: 1, backgroundColor: 'transparent' },
  sounding: { backgroundColor: colors.teal },
});
