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
const NARROW_WIDTH = 360;
const SPLIT_MIN_HEIGHT = 600;

/**
 * `pad` is one of PADS, or 'typing'. A tall side panel is split: the chord keys are always visible
 * below the selected pad.
 */
export default function Keypad({ pad, isSidePanel, onPad }) {
  const { t } = useTranslation();
  const { width, height } = useScreenShape();
  const { bottom } = useSafeAreaInsets();
  const onAlternate = useEditor((state) => state.draft.cursor.onAlternate);
  const isSplit = isSidePanel && height >= SPLIT_MIN_HEIGHT;
  const isNarrow = width < NARROW_WIDTH;
  const activePad = isSplit && pad === 'chord' ? 'marks' : pad;
  const isTyping = activePad === 'typing';
  const hasTextInput = isTyping || activePad === 'text';
  const keysStyle = isSidePanel
    ? styles.fill
    : { height: clamp(height * HEIGHT_RATIO, KEYS_HEIGHT) };
  const showChords = () => onPad('chord');

  const options = PADS.filter((value) => !isSplit || value !== 'chord').map((value) => ({
    value,
    label: t(`editor.pads.${value === 'chord' && onAlternate ? 'alternate' : value}`),
    style: isNarrow && styles.narrowChip,
  }));

  return (
    <View
      style={[
        styles.keypad,
        isNarrow && styles.narrow,
        isSidePanel && styles.sidePanel,
        { paddingBottom: bottom + space.xs },
      ]}
    >
      <View style={styles.tabs}>
        <View style={styles.fill}>
          <ChipGroup
            scrolls
            label={t('editor.pads.label')}
            options={options}
            value={activePad}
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
      {activePad === 'text' && <TextPad />}
      {!hasTextInput && (
        <View style={keysStyle}>
          {activePad === 'marks' && <MarksPad hasCursorKeys={!isSplit} onAlternate={showChords} />}
          {activePad === 'bars' && <BarsPad hasCursorKeys={!isSplit} />}
          {isSplit && <View style={styles.divider} />}
          {(isSplit || activePad === 'chord') && <ChordPad />}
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
  sidePanel: { width: '42%', minWidth: 320, maxWidth: 420, borderTopWidth: 0 },
  narrow: { paddingHorizontal: space.xs },
  narrowChip: { paddingHorizontal: 10 },
  tabs: { flexDirection: 'row', gap: space.xs, paddingHorizontal: 2, paddingVertical: 6 },
  fill: { flex: 1 },
  divider: { height: 1, marginVertical: space.md, backgroundColor: colors.strongBorder },
  active: { backgroundColor: colors.violet },
});
