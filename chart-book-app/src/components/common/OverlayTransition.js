import Animated, { css, useReducedMotion } from 'react-native-reanimated';

/** View that slides into position on mount, unless the system requests reduced motion. */
export default function OverlayTransition({ style, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && styles.slideIn]}>{children}</Animated.View>
  );
}

const styles = css.create({
  slideIn: {
    animationName: {
      from: { transform: [{ translateY: 64 }] },
      to: { transform: [{ translateY: 0 }] },
    },
    animationDuration: 160,
    animationTimingFunction: 'ease-out',
  },
});
