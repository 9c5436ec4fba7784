import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../stores/hooks.js';

/** While mounted on the focused screen, keeps the display awake and in full screen. */
export default function StageMode() {
  const navigation = useNavigation();
  const { fullScreen, keepAwake } = useServices();

  useFocusEffect(
    useCallback(() => {
      const release = keepAwake.hold('stage');
      fullScreen.enter();
      // A swipe from the edge means the song before, and must not leave the set.
      navigation.setOptions({ gestureResponseDistance: 0 });
      return () => {
        release();
        fullScreen.exit();
        navigation.setOptions({ gestureResponseDistance: undefined });
      };
    }, [fullScreen, keepAwake, navigation])
  );

  return null;
}
