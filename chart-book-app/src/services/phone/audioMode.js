import { setAudioModeAsync } from 'expo-audio';

/** Every field is passed each time, since one left out goes back to the library's default. */
export const setAudioMode = ({ allowsRecording }) =>
  setAudioModeAsync({
    allowsRecording,
    allowsBackgroundRecording: false,
    // Only an app that holds the audio focus is told of a call.
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
  });
