import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function createHapticsService() {
  return {
    /** Never rejects: a device without a vibrator still plays the click. */
    beat({ isAccent }) {
      const impactStyle = isAccent ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light;
      return impactAsync(impactStyle).catch(() => {});
    },
  };
}
