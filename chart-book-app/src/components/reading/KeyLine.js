import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { keyNote } from '../../music/chart/keyNote.js';
import { printedKey } from '../../music/theory/keys.js';
import Words from '../common/Words.js';

/**
 * Names both keys where what is read is not what sounds, and announces a coming key. It holds its
 * place for as long as keys are set to change, so that the chart does not jump.
 */
export default function KeyLine({ keys, changesKey }) {
  const { t } = useTranslation();
  if (keys.part === 'C' && !keys.capo && !changesKey) return null;
  return (
    <View style={styles.line}>
      <Words look="secondary" color={colors.onVioletTile} style={styles.note}>
        {keyNote(keys, t)}
      </Words>
      <View aria-live="polite">
        {keys.nextKey && (
          <Words look="strong" color={colors.page} style={styles.next}>
            {t('chart.key.next', { key: printedKey(keys.nextKey) })}
          </Words>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 20,
    paddingRight: space.sm,
  },
  note: { flex: 1, fontSize: 13 },
  next: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.listRow,
    overflow: 'hidden',
    backgroundColor: colors.gold,
  },
});
