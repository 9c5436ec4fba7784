import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, familyColors, radius, space, tint } from '../../constants/look.js';
import { SOUNDS } from '../../music/band/sounds.js';
import { RANGES } from '../../music/limits.js';
import IconButton from '../common/IconButton.js';
import RangeSlider from '../common/RangeSlider.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import { FAMILY_ICONS } from './familyIcons.js';
import SoundPicker from './SoundPicker.js';
import { useDraggedValue } from './useDraggedValue.js';

export default function MixerRow({ open, bandRole, soundId }) {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const { mixer } = open.settings;
  const { volume, muted } = mixer[bandRole];
  const setLevel = (level) => open.changeSettings({ mixer: { ...mixer, [bandRole]: level } });
  const slider = useDraggedValue(volume, (value) => setLevel({ volume: value, muted: false }));

  const { family } = SOUNDS[soundId];
  const Icon = FAMILY_ICONS[family];
  const color = familyColors[family];
  const ink = muted ? colors.hintText : color;
  const role = t(`player.roles.${bandRole}`);
  const name = t(`player.sounds.${soundId}`);

  return (
    <View
      style={[
        styles.row,
        { borderLeftColor: ink, backgroundColor: muted ? colors.row : tint(color, 0.12) },
      ]}
    >
      <Touchable
        label={t('player.mixer.changeSound', { role, name })}
        onPress={() => setPicking(true)}
        style={styles.sound}
      >
        <Icon color={ink} size={22} />
        <Words numberOfLines={2} style={styles.name}>
          {name}
        </Words>
        <ChevronDown color={colors.text} size={14} />
      </Touchable>
      <RangeSlider
        label={t('player.mixer.volume', { role })}
        range={RANGES.volume}
        color={ink}
        style={styles.slider}
        {...slider}
      />
      <IconButton
        bare
        role="switch"
        aria-checked={muted}
        icon={muted ? VolumeX : Volume2}
        color={muted ? colors.dangerText : colors.text}
        label={t('player.mixer.mute', { role })}
        onPress={() => setLevel({ volume, muted: !muted })}
      />
      {isPicking && (
        <SoundPicker
          open={open}
          bandRole={bandRole}
          value={soundId}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.row, borderLeftWidth: 3 },
  sound: {
    width: 152,
    minHeight: space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  name: { flexShrink: 1, marginLeft: space.xs, fontSize: 14 },
  slider: { flex: 1 },
});
