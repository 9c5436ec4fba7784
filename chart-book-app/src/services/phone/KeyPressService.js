import { DeviceEventEmitter, TextInput } from 'react-native';

const KEY_DOWN = 0;
const ARROWS = { left: 'ArrowLeft', right: 'ArrowRight', up: 'ArrowUp', down: 'ArrowDown' };

/** React Native reports arrow keys on Android. It reports no page keys, and no keys on iOS. */
export function createKeyPressService() {
  return {
    subscribe(listener) {
      let heldKey = null;
      function handleKey({ eventType, eventKeyAction }) {
        const key = ARROWS[eventType];
        if (!key) return;
        const isRepeat = key === heldKey;
        heldKey = eventKeyAction === KEY_DOWN ? key : null;
        if (heldKey && !TextInput.State.currentlyFocusedInput()) listener({ key, isRepeat });
      }
      const listening = DeviceEventEmitter.addListener('onHWKeyEvent', handleKey);
      return () => listening.remove();
    },
  };
}
