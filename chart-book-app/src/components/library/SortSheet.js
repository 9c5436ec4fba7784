import { useTranslation } from 'react-i18next';
import { SORT_ORDERS } from '../../utils/songRows.js';
import Sheet from '../common/Sheet.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';

export default function SortSheet({ value, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('library.sortBy')} onClose={onClose}>
      <TileGrid columns={SORT_ORDERS.length} label={t('library.sortBy')}>
        {SORT_ORDERS.map((order) => (
          <Tile
            key={order}
            label={t(`library.orders.${order}.label`)}
            detail={t(`library.orders.${order}.detail`)}
            chosen={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}
