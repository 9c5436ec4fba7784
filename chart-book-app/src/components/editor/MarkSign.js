import Svg, { Path, Text } from 'react-native-svg';
import { colors } from '../../constants/look.js';
import { HAND_FONT } from '../../music/chart/layout/glyphs.js';

// Icons for the keypad, 32 by 24, each as its thin strokes and its thick ones. `h0` makes a dot.
const STROKES = {
  repeatStart: ['M14 3v18', 'M10 4v16M19 9h0M19 15h0'],
  repeatEnd: ['M18 3v18', 'M22 4v16M13 9h0M13 15h0'],
  doubleStart: ['M7 3v18M11 3v18M15 12h10'],
  doubleEnd: ['M21 3v18M25 3v18M7 12h10'],
  final: ['M20 3v18M6 12h10', 'M24 4v16'],
  bracket: ['M4 20V4h24'],
  segno: ['M10 21 22 3M17 5c-1-4-8-2-6 2s8 6 10 10-5 6-6 2', 'M9 13h0M23 11h0'],
  coda: ['M16 2v20M7 12h18M16 5a5.5 7 0 0 0 0 14 5.5 7 0 0 0 0-14'],
  fermata: ['M6 17a10 11 0 0 1 20 0', 'M16 15h0'],
  pairRepeat: ['M9 19 19 5M13 19 23 5', 'M9 8h0M23 16h0'],
};

export default function MarkSign({ name, text }) {
  const [thin, thick] = STROKES[name];
  return (
    <Svg width={32} height={24} fill="none" strokeLinecap="round">
      <Path d={thin} stroke={colors.text} strokeWidth={1.6} />
      {thick && <Path d={thick} stroke={colors.text} strokeWidth={3.4} />}
      {text && (
        <Text x={9} y={20} fontFamily={HAND_FONT} fontSize={16} fill={colors.text}>
          {text}
        </Text>
      )}
    </Svg>
  );
}
