import Circle from 'lucide-react-native/icons/circle';
import Square from 'lucide-react-native/icons/square';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/look.js';
import { useStores, useTakes } from '../../stores/hooks.js';
import Dialog from '../common/Dialog.js';
import IconButton from '../common/IconButton.js';
import ObstacleDialog from './ObstacleDialog.js';

// A second tap this soon is a slip, and would undo the first.
const DOUBLE_TAP_MS = 500;

export default function RecordButton({ open, fromMeasure }) {
  const { t } = useTranslation();
  const { preferences, songs, takes } = useStores();
  const isOn = useTakes(({ phase }) => phase === 'starting' || phase === 'recording');
  const obstacle = useTakes((state) => state.obstacle);
  const [isAdvising, setAdvising] = useState(false);
  const lastTap = useRef(-Infinity);

  function record() {
    const number = (songs.getState().entries.get(open.id)?.takes?.length ?? 0) + 1;
    takes.getState().record({ open, fromMeasure, name: t('takes.defaultName', { number }) });
  }

  function handlePress() {
    const isSlip = performance.now() - lastTap.current < DOUBLE_TAP_MS;
    lastTap.current = performance.now();
    if (isSlip) return;
    if (isOn) takes.getState().stopRecording();
    else if (preferences.getState().headphonesAdvised) record();
    else setAdvising(true);
  }

  function handleAdvised() {
    setAdvising(false);
    preferences.getState().change({ headphonesAdvised: true });
    record();
  }

  const ink = isOn ? colors.page : colors.danger;
  return (
    <>
      <IconButton
        icon={isOn ? Square : Circle}
        label={t(isOn ? 'takes.stopRecording' : 'takes.record')}
        color={ink}
        fill={ink}
        style={isOn && styles.on}
        onPress={handlePress}
      />
      {isAdvising && (
        <Dialog
          title={t('takes.advice.title')}
          message={t('takes.advice.message')}
          actions={[{ label: t('takes.advice.start'), onPress: handleAdvised }]}
          onClose={() => setAdvising(false)}
        />
      )}
      {obstacle && <ObstacleDialog obstacle={obstacle} />}
    </>
  );
}

const styles = StyleSheet.create({
  on: { backgroundColor: colors.danger },
});
