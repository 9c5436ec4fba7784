import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';

/** Lays its children out in equal columns. With a `label` it is a group of choices. */
export default function TileGrid({ columns, label, children }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View
          key={child.key}
          style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
