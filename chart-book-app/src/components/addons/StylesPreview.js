import { useFocusEffect } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { STYLES } from '../../music/band/styles.js';
import { usePlayer } from '../../stores/hooks.js';
import Chip from '../common/Chip.js';

/** The band plays a few bars in each style of a pack. */
export default function StylesPreview({ addonId }) {
  const { t } = useTranslation();
  const heardId = usePlayer((state) => state.previewStyleId);
  const previewStyle = usePlayer((state) => state.previewStyle);
  const stopPreview = usePlayer((state) => state.stopPreview);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  return (
    <View style={styles.chips}>
      {STYLES.filter((style) => style.addonId === addonId).map((style) => {
        const isHeard = style.id === heardId;
        return (
          <Chip
            key={style.id}
            role="checkbox"
            icon={isHeard ? Square : Play}
            text={style.name}
            label={t('learn.hear', { name: style.name })}
            chosen={isHeard}
            onPress={() => (isHeard ? stopPreview() : previewStyle(style))}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
});
