import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';

// Any narrower, and "MusicXML" does not fit in a third of the sheet.
const WIDTH_FOR_THREE = 360;

export default function FormatTiles({ formats, value, disabled, onChange }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.min(formats.length, width / fontScale < WIDTH_FOR_THREE ? 2 : 3);

  return (
    <TileGrid columns={columns} label={t('exporting.format')}>
      {formats.map((format) => (
        <Tile
          key={format}
          label={t(`exporting.formats.${format}.name`)}
          detail={t(`exporting.formats.${format}.detail`)}
          chosen={format === value}
          disabled={disabled && format !== value}
          onPress={() => onChange(format)}
        />
      ))}
    </TileGrid>
  );
}
