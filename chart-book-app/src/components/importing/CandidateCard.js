import Eye from 'lucide-react-native/icons/eye';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/look.js';
import IconButton from '../common/IconButton.js';
import KeyBadge from '../common/KeyBadge.js';
import ListCard from '../common/ListCard.js';

function CandidateCard({ row, isDuplicate, isSelected, onToggle, onViewChart }) {
  const { t } = useTranslation();
  return (
    <ListCard
      title={row.title}
      detail={isDuplicate ? t('importing.duplicateDetail', { detail: row.detail }) : row.detail}
      checked={isSelected}
      badge={<KeyBadge songKey={row.key} />}
      onPress={() => onToggle(row.id)}
    >
      <IconButton
        bare
        icon={Eye}
        color={colors.violetText}
        label={t('importing.viewChart', { title: row.title })}
        onPress={() => onViewChart(row.id)}
      />
    </ListCard>
  );
}

export default memo(CandidateCard);
