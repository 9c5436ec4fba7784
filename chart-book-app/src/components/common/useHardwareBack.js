import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted in front, Android's Back calls `onBack` and stays on the screen. */
export function useHardwareBack(onBack) {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => listening.remove();
  }, [isFocused]);
}
