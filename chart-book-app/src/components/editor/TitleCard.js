import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, textStyles } from '../../constants/look.js';
import { styleById } from '../../music/band/styles.js';
import { setDetails } from '../../music/chart/edit/measures.js';
import { printedKey } from '../../music/theory/keys.js';
import { useEditor } from '../../stores/hooks.js';
import IconButton from '../common/IconButton.js';
import Touchable from '../common/Touchable.js';
import Words from '../common/Words.js';
import DetailsSheet from './DetailsSheet.js';

/** Inline title input above a summary line that opens the DetailsSheet. */
export default function TitleCard() {
  const { t } = useTranslation();
  const song = useEditor((state) => state.draft.song);
  const applyEdit = useEditor((state) => state.applyEdit);
  const [isOpen, setOpen] = useState(false);
  const summary = [
    song.composer || t('editor.addComposer'),
    styleById(song.styleId).name,
    printedKey(song.key),
    song.timeSig,
    song.tempo,
  ].join(' · ');

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <TextInput
          aria-label={t('editor.title')}
          placeholder={t('editor.title')}
          placeholderTextColor={colors.hintText}
          value={song.title}
          autoCapitalize="words"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.3}
          returnKeyType="done"
          onChangeText={(title) => applyEdit((draft) => setDetails(draft, { title }), 'title')}
          style={styles.title}
        />
        <Touchable
          label={summary}
          hitSlop={{ bottom: space.md }}
          onPress={() => setOpen(true)}
          style={styles.summary}
        >
          <Words look="small" numberOfLines={1}>
            {summary}
          </Words>
        </Touchable>
      </View>
      <IconButton bare icon={Pencil} label={t('editor.details')} onPress={() => setOpen(true)} />
      {isOpen && <DetailsSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  texts: { flex: 1 },
  title: {
    ...textStyles.subheading,
    color: colors.gold,
    paddingHorizontal: space.sm,
    paddingTop: 10,
    paddingBottom: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  summary: { paddingHorizontal: space.sm, paddingBottom: 10 },
});
