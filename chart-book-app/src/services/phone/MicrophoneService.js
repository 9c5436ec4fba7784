import { requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState, Linking, Platform } from 'react-native';
import { setAudioMode } from './audioMode.js';
import { recorderInput, streamInput } from './microphoneInputs.js';

/** Recording is allowed only during a take, since it drops Bluetooth to the quality of a call. */
function inRecordingMode(input) {
  let leaving;

  return {
    recorderFile: input.recorderFile,

    async start(listeners) {
      await setAudioMode({ allowsRecording: true });
      // Out of sight, iOS halts the microphone and Android feeds it silence.
      leaving = AppState.addEventListener('change', (state) => {
        if (state === 'background') listeners.onInterrupted();
      });
      await input.start(listeners);
    },

    close() {
      leaving?.remove();
      return input.close().finally(() => setAudioMode({ allowsRecording: false }));
    },
  };
}

export function createMicrophoneService() {
  return {
    /** Resolves to an Input, or to null if permission is refused. */
    async open() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return null;
      return inRecordingMode(Platform.OS === 'ios' ? recorderInput() : streamInput());
    },
    /** Resolves to whether it could. */
    openSettings: () => Linking.openSettings().then(() => true),
  };
}
