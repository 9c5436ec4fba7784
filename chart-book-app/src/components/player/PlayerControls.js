import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { soundsFor } from '../../music/band/styles.js';
import { ROLES } from '../../music/chart/songSettings.js';
import { usePreferences } from '../../stores/hooks.js';
import Row from '../common/Row.js';
import SwitchRow from '../common/SwitchRow.js';
import RecordingsLink from '../takes/RecordingsLink.js';
import MixerRow from './MixerRow.js';
import PaceControls from './PaceControls.js';
import PracticeSheet from './PracticeSheet.js';
import StyleCard from './StyleCard.js';

const PADDING = 12;

function describePractice(t, { tempoStep, tempoEvery, tempoMax, keyMode, keyEvery }) {
  const mode = t(`player.practice.keyModes.${keyMode}`);
  const parts = [
    tempoStep > 0 &&
      t('player.practice.rampSummary', { step: tempoStep, count: tempoEvery, max: tempoMax }),
    keyMode !== 'off' && t('player.practice.keySummary', { mode, count: keyEvery }),
  ];
  return parts.filter(Boolean).join(t('player.practice.separator')) || t('player.practice.off');
}

export default function PlayerControls({ open, bottomInset = 0, style }) {
  const { t } = useTranslation();
  const countIn = usePreferences((state) => state.countIn);
  const changePreferences = usePreferences((state) => state.change);
  const [isPracticeOpen, setPracticeOpen] = useState(false);
  const sounds = soundsFor(open.settings);

  return (
    <ScrollView
      style={[styles.panel, style]}
      contentContainerStyle={[styles.content, { paddingBottom: PADDING + bottomInset }]}
    >
      <StyleCard open={open} />
      <PaceControls open={open} />
      {ROLES.filter((role) => sounds[role]).map((role) => (
        <MixerRow key={role} open={open} bandRole={role} soundId={sounds[role]} />
      ))}
      <Row
        leadsOn
        label={t('player.practice.title')}
        detail={describePractice(t, open.settings.practice)}
        onPress={() => setPracticeOpen(true)}
      />
      <View style={styles.pair}>
        <SwitchRow
          label={t('player.countIn')}
          value={countIn}
          onChange={(value) => changePreferences({ countIn: value })}
          style={styles.half}
        />
        <RecordingsLink songId={open.id} style={styles.half} />
      </View>
      {isPracticeOpen && <PracticeSheet open={open} onClose={() => setPracticeOpen(false)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: colors.panel },
  content: { gap: space.sm, padding: PADDING },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexBasis: 160 },
});
