import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function createHapticsService() {
  return {
    /** A device with nothing to vibrate refuses, and the click is still heard. */
    beat({ isAccent }) {
      impactAsync(isAccent ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light).catch(() => {});
    },
  };
}
