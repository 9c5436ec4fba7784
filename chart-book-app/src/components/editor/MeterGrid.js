import { useTranslation } from 'react-i18next';
import { TIME_SIGNATURES } from '../../music/chart/meter.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';

export default function MeterGrid({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <TileGrid columns={5} label={t('editor.marks.timeSig.label')}>
      {TIME_SIGNATURES.map((timeSig) => (
        <Tile
          key={timeSig}
          label={timeSig}
          chosen={timeSig === value}
          onPress={() => onChange(timeSig)}
        />
      ))}
    </TileGrid>
  );
}
