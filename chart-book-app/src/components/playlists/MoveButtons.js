import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import IconButton from '../common/IconButton.js';
import Words from '../common/Words.js';

/** Button alternative to drag reordering. `index` is zero-based. */
export default function MoveButtons({ index, count, onMove }) {
  const { t } = useTranslation();
  const moves = [
    ['first', ArrowUpToLine, 0],
    ['up', ArrowUp, Math.max(0, index - 1)],
    ['down', ArrowDown, Math.min(count - 1, index + 1)],
    ['last', ArrowDownToLine, count - 1],
  ];
  return (
    <View style={styles.moves}>
      <Words role="status" style={styles.position}>
        {t('playlists.position', { position: index + 1, total: count })}
      </Words>
      {moves.map(([name, icon, targetIndex]) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`playlists.move.${name}`)}
          disabled={targetIndex === index}
          onPress={() => onMove(targetIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  position: { flex: 1 },
});
