import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Square from 'lucide-react-native/icons/square';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { useEditor } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import IconButton from '../common/IconButton.js';
import { useGoBack } from '../common/useGoBack.js';

export default function EditorBar({ isPlaying, onPlay, onSave }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { undoStack, redoStack, isSaving, undo, redo } = useEditor();
  return (
    <View style={styles.bar}>
      <Button kind="plain" label={t('common.cancel')} onPress={goBack} style={styles.cancel} />
      <IconButton
        icon={Undo}
        label={t('editor.undo')}
        disabled={!undoStack.length}
        onPress={undo}
      />
      <IconButton
        icon={Redo}
        label={t('editor.redo')}
        disabled={!redoStack.length}
        onPress={redo}
      />
      <IconButton
        icon={isPlaying ? Square : Play}
        color={isPlaying ? colors.teal : colors.text}
        label={t(isPlaying ? 'editor.stop' : 'editor.play')}
        onPress={onPlay}
      />
      <Button label={t('common.save')} disabled={isSaving} onPress={onSave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: space.sm },
  cancel: { flexShrink: 1, marginRight: 'auto', paddingHorizontal: space.sm },
});
