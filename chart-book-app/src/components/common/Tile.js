import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import Touchable from './Touchable.js';
import Words from './Words.js';

/** A cell of a TileGrid: a choice when `chosen` is given, and otherwise a button. */
export default function Tile({ label, text = label, detail, icon: Icon, chosen, style, ...rest }) {
  const ink = chosen ? colors.onVioletTile : colors.text;
  return (
    <Touchable
      label={label}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[styles.tile, chosen && styles.chosen, style]}
      {...rest}
    >
      {Icon && <Icon color={chosen ? ink : colors.violetText} size={22} />}
      <Words look="strong" maxFontSizeMultiplier={1.3} color={ink} style={styles.text}>
        {text}
      </Words>
      {detail ? (
        <Words look="small" style={styles.text}>
          {detail}
        </Words>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.listRow,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.row,
  },
  chosen: { borderColor: colors.violet, backgroundColor: colors.violetTile },
  text: { textAlign: 'center' },
});
