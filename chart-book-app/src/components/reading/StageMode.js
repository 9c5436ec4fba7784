import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { setStatusBarHidden } from 'expo-status-bar';
import { useCallback } from 'react';
import { useServices } from '../../stores/hooks.js';

/** While it is mounted in front, the screen stays awake and the status bar is away. */
export default function StageMode() {
  const navigation = useNavigation();
  const { keepAwake } = useServices();

  useFocusEffect(
    useCallback(() => {
      const release = keepAwake.hold('stage');
      setStatusBarHidden(true);
      // A swipe from the edge means the song before, and must not leave the set.
      navigation.setOptions({ gestureResponseDistance: 0 });
      return () => {
        release();
        setStatusBarHidden(false);
        navigation.setOptions({ gestureResponseDistance: undefined });
      };
    }, [keepAwake, navigation])
  );

  return null;
}
