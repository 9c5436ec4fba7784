import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Guitar from 'lucide-react-native/icons/guitar';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, colors } from '../../constants/look.js';
import { usePreferences, useSongs } from '../../stores/hooks.js';
import ToolButton from '../common/ToolButton.js';
import { useScreenShape } from '../common/useScreenShape.js';

const FULL_LABEL_MIN_WIDTH = 390;

function Tool({ isOn, ...rest }) {
  return <ToolButton color={isOn ? colors.violetText : undefined} style={styles.tool} {...rest} />;
}

function PreferenceTool({ field, ...rest }) {
  const isOn = usePreferences((state) => state[field]);
  const change = usePreferences((state) => state.change);
  return (
    <Tool
      role="switch"
      aria-checked={isOn}
      isOn={isOn}
      onPress={() => change({ [field]: !isOn })}
      {...rest}
    />
  );
}

/** An exercise cannot be changed, so it is a copy in the Library that gets edited. */
function EditTool({ open: { id, song, isExercise } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useScreenShape();
  const saveSong = useSongs((state) => state.saveSong);
  const [isCopying, setCopying] = useState(false);
  const edit = (songId) => navigation.navigate('Editor', { songId });

  async function handleDuplicate() {
    setCopying(true);
    const copyId = await saveSong(song);
    setCopying(false);
    if (!copyId) return;
    navigation.setParams({ songId: copyId });
    edit(copyId);
  }

  return isExercise ? (
    <Tool
      icon={CopyPlus}
      label={t('chart.tools.duplicate')}
      text={t(
        width < FULL_LABEL_MIN_WIDTH ? 'chart.tools.duplicateShort' : 'chart.tools.duplicate'
      )}
      disabled={isCopying}
      onPress={handleDuplicate}
    />
  ) : (
    <Tool icon={Pencil} label={t('chart.tools.edit')} onPress={() => edit(id)} />
  );
}

export default function ChartTools({ open, isLooping, onClearLoop, onOpenSheet }) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" style={styles.bar}>
      <Tool
        icon={ArrowUpDown}
        label={t('chart.tools.transpose')}
        onPress={() => onOpenSheet('transpose')}
      />
      <Tool
        icon={Repeat}
        label={t(isLooping ? 'chart.tools.clearLoop' : 'chart.tools.loop')}
        isOn={isLooping}
        onPress={isLooping ? onClearLoop : () => onOpenSheet('loop')}
      />
      <PreferenceTool icon={Guitar} label={t('chart.tools.diagrams')} field="showDiagrams" />
      <PreferenceTool icon={Music} label={t('chart.tools.scales')} field="showScales" />
      <EditTool open={open} />
      <Tool icon={Share} label={t('chart.tools.share')} onPress={() => onOpenSheet('share')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexDirection: 'row' },
  // Each starts from the width of its word, so that all six fit a small phone.
  tool: { flex: undefined, flexGrow: 1, flexShrink: 1, flexBasis: 'auto', minWidth: TOUCH_TARGET },
});
