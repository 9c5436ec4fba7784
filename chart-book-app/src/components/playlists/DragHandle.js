import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { TOUCH_TARGET, colors } from '../../constants/look.js';

export default function DragHandle({ name }) {
  const { t } = useTranslation();
  return (
    <Sortable.Handle>
      <View accessible role="img" aria-label={t('playlists.drag', { name })} style={styles.grip}>
        <GripVertical color={colors.secondaryText} size={20} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  grip: { width: TOUCH_TARGET, height: 56, alignItems: 'center', justifyContent: 'center' },
});
