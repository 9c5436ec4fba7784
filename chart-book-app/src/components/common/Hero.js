import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';

export default function Hero({ style, children }) {
  return (
    <LinearGradient
      colors={[colors.violet, colors.orchid]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.md, borderRadius: radius.card },
});
