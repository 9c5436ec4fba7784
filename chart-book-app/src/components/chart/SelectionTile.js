import { StyleSheet, View } from 'react-native';
import { colors, tint } from '../../constants/look.js';
import { boxAround, onBox } from './boxes.js';

const INSET = 5;

/** Under the chord on `beat`, or where one would go. */
function underlineOf(row, { startMeasure, beat }) {
  const place = row.cells.findIndex((cell) => cell.index === startMeasure);
  if (beat === undefined || place < 0) return null;
  const { width, beats } = row.cells[place];
  const beatWidth = (width - 2 * INSET) / beats;
  const chord = row.engrave().chords[place].find((drawn) => drawn.beat === beat);
  return { left: chord?.x ?? INSET + (beat - 1) * beatWidth, width: chord?.width ?? beatWidth };
}

/** The part of the selection that lies in one row. */
export default function SelectionTile({ row, selection, color }) {
  const box = boxAround(row.cells, selection);
  if (!box) return null;
  const underline = underlineOf(row, selection);
  return (
    <View style={onBox(box)}>
      <View style={[styles.tile, { borderColor: color }]} />
      {underline && <View style={[styles.underline, underline, { backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    margin: -2,
    borderWidth: 2,
    borderRadius: 3,
    backgroundColor: tint(colors.violetText, 0.25),
  },
  underline: { position: 'absolute', bottom: 2, height: 3, borderRadius: 2 },
});
