import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../stores/hooks.js';

/** Hears hardware keys while this screen is in front. `onPress` returns true for a key it takes. */
export function useKeyPresses(onPress) {
  const { keyPresses } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (isFocused) return keyPresses.subscribe((press) => handlePress(press));
  }, [isFocused, keyPresses]);
}
