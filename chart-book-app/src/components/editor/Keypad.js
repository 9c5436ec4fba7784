import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_TARGET, colors, space } from '../../constants/look.js';
import { clamp } from '../../music/limits.js';
import { useEditor } from '../../stores/hooks.js';
import ChipGroup from '../common/ChipGroup.js';
import IconButton from '../common/IconButton.js';
import { useScreenShape } from '../common/useScreenShape.js';
import BarsPad from './BarsPad.js';
import ChordPad from './ChordPad.js';
import MarksPad from './MarksPad.js';
import TextPad from './TextPad.js';
import TypingPad from './TypingPad.js';

const PADS = ['chord', 'marks', 'bars', 'text'];
const KEYS_HEIGHT = { min: 5 * TOUCH_TARGET, max: 5 * 54 };
const HEIGHT_RATIO = 0.31;

/** `pad` is one of PADS, or `typing`. */
export default function Keypad({ pad, onPad, style }) {
  const { t } = useTranslation();
  const { width, height } = useScreenShape();
  const { bottom } = useSafeAreaInsets();
  const onAlternate = useEditor((state) => state.draft.cursor.onAlternate);
  const isTyping = pad === 'typing';
  const isNarrow = width < 360;
  const showChords = () => onPad('chord');

  const options = PADS.map((value) => ({
    value,
    label: t(`editor.pads.${value === 'chord' && onAlternate ? 'alternate' : value}`),
    style: isNarrow && styles.narrowChip,
  }));

  return (
    <View
      style={[
        styles.keypad,
        isNarrow && styles.narrow,
        { paddingBottom: bottom + space.xs },
        style,
      ]}
    >
      <View style={styles.tabs}>
        <View style={styles.chips}>
          <ChipGroup
            scrolls
            label={t('editor.pads.label')}
            options={options}
            value={pad}
            onChange={onPad}
          />
        </View>
        <IconButton
          icon={KeyboardIcon}
          label={t('editor.pads.typing')}
          aria-pressed={isTyping}
          onPress={() => onPad(isTyping ? 'chord' : 'typing')}
          style={isTyping && styles.active}
        />
      </View>
      {isTyping && <TypingPad onDone={showChords} />}
      {pad === 'text' && <TextPad />}
      {!isTyping && pad !== 'text' && (
        <View style={{ height: clamp(height * HEIGHT_RATIO, KEYS_HEIGHT) }}>
          {pad === 'chord' && <ChordPad />}
          {pad === 'marks' && <MarksPad onAlternate={showChords} />}
          {pad === 'bars' && <BarsPad />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.panel,
  },
  narrow: { paddingHorizontal: space.xs },
  narrowChip: { paddingHorizontal: 10 },
  tabs: { flexDirection: 'row', gap: space.xs, paddingHorizontal: 2, paddingVertical: 6 },
  chips: { flex: 1 },
  active: { backgroundColor: colors.violet },
});
