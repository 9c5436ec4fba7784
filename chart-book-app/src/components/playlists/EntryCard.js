import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/look.js';
import KeyBadge from '../common/KeyBadge.js';
import ListCard from '../common/ListCard.js';
import Touchable from '../common/Touchable.js';
import DragHandle from './DragHandle.js';
import { useEntryKey } from './useEntryKey.js';

function EntryCard({ row, index, pinnedKey, isDraggable, onOpen, onEdit }) {
  const { t } = useTranslation();
  const soundingKey = useEntryKey(row, pinnedKey);
  return (
    <ListCard
      title={t('playlists.numbered', { position: index + 1, title: row.title })}
      label={row.title}
      detail={row.detail}
      before={isDraggable && <DragHandle name={row.title} />}
      onPress={() => onOpen(row.id)}
    >
      <Touchable
        label={t('playlists.entryOptions', { name: row.title })}
        onPress={() => onEdit(row.id)}
        style={styles.options}
      >
        <KeyBadge songKey={soundingKey} icon={pinnedKey ? Pin : undefined} />
        <EllipsisVertical color={colors.secondaryText} size={20} />
      </Touchable>
    </ListCard>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  options: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
});
