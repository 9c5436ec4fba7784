import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { clamp } from '../../music/limits.js';
import { adjustable } from '../common/adjustable.js';
import Words from '../common/Words.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const INDEX_RANGE = { min: 0, max: LETTERS.length - 1 };
const LETTER_HEIGHT = 13;

/** Index strip that maps a touch position to a letter. A short strip labels every nth letter. */
export default function AlphabetJump({ onJump }) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(LETTERS.length * LETTER_HEIGHT);
  const [letterIndex, setLetterIndex] = useState(0);
  const stride = Math.ceil((LETTERS.length * LETTER_HEIGHT) / height);

  function jumpToIndex(requestedIndex) {
    const index = clamp(requestedIndex, INDEX_RANGE);
    setLetterIndex(index);
    onJump(LETTERS[index]);
  }

  const handleTouch = ({ nativeEvent }) =>
    jumpToIndex(Math.floor((nativeEvent.locationY / height) * LETTERS.length));

  return (
    <View
      {...adjustable({
        label: t('library.jumpToLetter'),
        value: letterIndex,
        valueText: LETTERS[letterIndex],
        range: INDEX_RANGE,
        onNudge: (direction) => jumpToIndex(letterIndex + direction),
      })}
      hitSlop={{ left: 12 }}
      onLayout={({ nativeEvent }) => setHeight(Math.max(LETTER_HEIGHT, nativeEvent.layout.height))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.strip}
    >
      {LETTERS.filter((_, i) => i % stride === 0).map((letter) => (
        <Words
          key={letter}
          allowFontScaling={false}
          color={colors.violetText}
          style={styles.letter}
        >
          {letter}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: space.xl,
    maxHeight: 620,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'box-only',
    cursor: 'pointer',
  },
  letter: { fontSize: 11, lineHeight: LETTER_HEIGHT, userSelect: 'none' },
});
