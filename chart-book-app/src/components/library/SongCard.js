import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { printedKey } from '../../music/theory/keys.js';
import KeyBadge from '../common/KeyBadge.js';
import ListCard from '../common/ListCard.js';

function SongCard({ row, checked, onPress, onLongPress }) {
  const { t } = useTranslation();
  return (
    <ListCard
      title={row.title}
      detail={row.detail}
      accessibilityHint={t('library.rowHint', { detail: row.detail, key: printedKey(row.key) })}
      checked={checked}
      badge={<KeyBadge songKey={row.key} />}
      onPress={() => onPress(row.id)}
      onLongPress={onLongPress && (() => onLongPress(row.id))}
    />
  );
}

export default memo(SongCard);
