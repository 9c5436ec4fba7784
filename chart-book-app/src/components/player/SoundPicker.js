import { useTranslation } from 'react-i18next';
import { SOUNDS } from '../../music/band/sounds.js';
import { styleById } from '../../music/band/styles.js';
import Sheet from '../common/Sheet.js';
import Tile from '../common/Tile.js';
import TileGrid from '../common/TileGrid.js';
import { FAMILY_ICONS } from './familyIcons.js';

/** The sounds that the song's style allows for one role. The choice is kept for that style. */
export default function SoundPicker({ open, bandRole, value, onClose }) {
  const { t } = useTranslation();
  const { styleId, sounds } = open.settings;
  const { name, instruments, allowedSounds } = styleById(styleId);
  const title = t('player.mixer.sound', { role: t(`player.roles.${bandRole}`) });

  function handleChoose(soundId) {
    open.changeSettings({
      sounds: { ...sounds, [styleId]: { ...sounds[styleId], [bandRole]: soundId } },
    });
    onClose();
  }

  return (
    <Sheet title={title} subtitle={name} onClose={onClose}>
      <TileGrid columns={2} label={title}>
        {allowedSounds[bandRole].map((soundId) => (
          <Tile
            key={soundId}
            icon={FAMILY_ICONS[SOUNDS[soundId].family]}
            label={t(`player.sounds.${soundId}`)}
            detail={soundId === instruments[bandRole] && t('player.mixer.usualSound')}
            chosen={soundId === value}
            onPress={() => handleChoose(soundId)}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}
