import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

export function createKeepAwakeService() {
  // Calls go one at a time, so a quick release cannot overtake its hold. A browser may refuse any
  // of them, and the music goes on regardless.
  let calls = Promise.resolve();
  function enqueue(call, tag) {
    calls = calls.then(() => call(tag)).catch(() => {});
  }

  return {
    /** Keeps the screen on until the returned function is called. */
    hold(tag) {
      enqueue(activateKeepAwakeAsync, tag);
      // A browser lets go whenever its tab is hidden.
      const returning = AppState.addEventListener('change', (state) => {
        if (state === 'active') enqueue(activateKeepAwakeAsync, tag);
      });
      return () => {
        returning.remove();
        enqueue(deactivateKeepAwake, tag);
      };
    },
  };
}
