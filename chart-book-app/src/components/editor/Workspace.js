import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { useEditor } from '../../stores/hooks.js';
import Banner from '../common/Banner.js';
import { useScreenShape } from '../common/useScreenShape.js';
import DraftChart from './DraftChart.js';
import EditorBar from './EditorBar.js';
import FormChooser from './FormChooser.js';
import Keypad from './Keypad.js';
import LeaveGuard from './LeaveGuard.js';
import TitleCard from './TitleCard.js';
import { useDraftPlayback } from './useDraftPlayback.js';
import { useEditorKeys } from './useEditorKeys.js';

/** The open draft: its chart, with the keypad under it or, on a wide screen, beside it. */
export default function Workspace({ onSave }) {
  const { t } = useTranslation();
  const { width, height, isWide, isShort } = useScreenShape();
  const isSideBySide = isShort || (isWide && width > height);
  const validationError = useEditor((state) => state.validationError);
  const [pad, setPad] = useState('chord');
  const { isPlaying, togglePlaying } = useDraftPlayback();
  useEditorKeys({ onSave, onPlay: togglePlaying, onType: () => setPad('typing') });

  return (
    <View testID="editor" style={[styles.fill, isSideBySide && styles.sideBySide]}>
      <View style={[styles.fill, styles.page]}>
        <EditorBar isPlaying={isPlaying} onPlay={togglePlaying} onSave={onSave} />
        <TitleCard />
        {validationError && (
          <Banner
            isFailure
            message={t(`editor.errors.${validationError.code}`, validationError)}
            style={styles.validationError}
          />
        )}
        <DraftChart />
        <FormChooser />
      </View>
      <Keypad pad={pad} onPad={setPad} isSidePanel={isSideBySide} />
      <LeaveGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Keeps the title visible when the system keyboard is open.
  page: { minHeight: 124 },
  sideBySide: { flexDirection: 'row' },
  validationError: { margin: space.sm },
});
