import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import Page from '../components/common/Page.js';
import Workspace from '../components/editor/Workspace.js';
import { useEditor, useStores } from '../stores/hooks.js';

export default function EditorScreen({ navigation, route }) {
  const songId = route.params?.songId;
  const { editor, notices } = useStores();
  // A deep link can push a second editor screen on top of this one.
  const ownsDraft = useEditor((state) => state.screenKey === route.key);

  useFocusEffect(
    useCallback(() => editor.getState().openDraft(route.key, songId), [editor, route.key, songId])
  );
  useEffect(() => () => editor.getState().closeDraft(route.key), [editor, route.key]);

  async function handleSave() {
    const savedId = await editor.getState().saveDraft();
    if (!savedId) return;
    notices.getState().show('common.saved');
    if (savedId === songId) navigation.goBack();
    else navigation.replace('Chart', { songId: savedId });
  }

  return (
    <Page wide openBottom>
      {ownsDraft && <Workspace onSave={handleSave} />}
    </Page>
  );
}
