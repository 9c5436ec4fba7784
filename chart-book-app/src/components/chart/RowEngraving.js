import { View } from 'react-native';
import { onBox } from './boxes.js';
import Engraving from './Engraving.js';

export default function RowEngraving({ row, inks }) {
  return (
    <View style={onBox(row)}>
      <Engraving marks={row.engrave().marks} inks={inks} width={row.width} height={row.height} />
    </View>
  );
}
