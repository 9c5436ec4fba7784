import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { scalesFor } from '../../music/theory/scales.js';
import { usePreferences } from '../../stores/hooks.js';
import UnlockTile from '../addons/UnlockTile.js';
import { useAddon } from '../addons/useAddon.js';
import ChipGroup from '../common/ChipGroup.js';
import { instrumentOptions } from './instrumentOptions.js';
import ScaleRow from './ScaleRow.js';

/** A chord's scales, best first, with one of them drawn. While locked, only the first is listed. */
export default function ScaleList({ chord, place }) {
  const { t } = useTranslation();
  const { isLocked } = useAddon('scales');
  const usualInstrument = usePreferences((state) => state.diagramInstrument);
  const [instrument = usualInstrument, setInstrument] = useState();
  const [openName, setOpenName] = useState();
  const scales = scalesFor(chord, place).slice(0, isLocked ? 1 : undefined);
  const opened = scales.find(({ name }) => name === openName) ?? scales[0];

  return (
    <View style={styles.list}>
      <ChipGroup
        label={t('learn.scales.drawnOn')}
        options={instrumentOptions(t)}
        value={instrument}
        onChange={setInstrument}
      />
      {scales.map((scale) => (
        <ScaleRow
          key={scale.name}
          scale={scale}
          chord={chord}
          instrument={instrument}
          isOpen={scale === opened}
          onOpen={() => setOpenName(scale.name)}
        />
      ))}
      {isLocked && <UnlockTile addonId="scales" />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
