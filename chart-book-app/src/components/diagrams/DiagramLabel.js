import { Text } from 'react-native-svg';

/** Text centred on a point of a diagram. */
export default function DiagramLabel({ x, y, size, color, children }) {
  return (
    <Text
      x={x}
      y={y + size * 0.36}
      fill={color}
      fontFamily="System"
      fontSize={size}
      fontWeight="bold"
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
