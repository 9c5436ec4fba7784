import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/hooks.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';
import Words from '../common/Words.js';

/** Tiles that set the preference `field` to one of `values`. */
export default function PreferenceChoice({ field, values }) {
  const { t } = useTranslation();
  const selectedValue = usePreferences((state) => state[field]);
  const changePreferences = usePreferences((state) => state.change);
  const label = t(`settings.${field}.label`);
  return (
    <>
      <Words look="secondary">{label}</Words>
      <TileGrid columns={values.length} label={label}>
        {values.map((value) => (
          <Tile
            key={value}
            label={t(`settings.${field}.choices.${value}`)}
            chosen={value === selectedValue}
            onPress={() => changePreferences({ [field]: value })}
          />
        ))}
      </TileGrid>
    </>
  );
}
