import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { STYLES, styleById } from '../../music/band/styles.js';
import { usePlayer } from '../../stores/hooks.js';
import ChipGroup from '../common/ChipGroup.js';
import Sheet from '../common/Sheet.js';
import Words from '../common/Words.js';
import StyleRow from './StyleRow.js';

const GENRES = [...new Set(STYLES.map(({ genre }) => genre))];

/** Every style by genre, opening at the genre of `value`, which is a style's id. */
export default function StylePicker({ value, onChange, onClose }) {
  const { t } = useTranslation();
  const endPreviews = usePlayer((state) => state.endPreviews);
  const [onlyGenre, setOnlyGenre] = useState(null);
  const list = useRef(null);
  const current = styleById(value);
  useFocusEffect(useCallback(() => endPreviews, [endPreviews]));

  const scrollHere = ({ nativeEvent }) =>
    list.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });

  return (
    <Sheet holdsList title={t('player.style.title')} subtitle={current.name} onClose={onClose}>
      <ChipGroup
        scrolls
        label={t('player.style.genre')}
        options={[
          { value: null, label: t('player.style.allGenres') },
          ...GENRES.map((genre) => ({ value: genre, label: genre })),
        ]}
        value={onlyGenre}
        onChange={setOnlyGenre}
      />
      <ScrollView key={onlyGenre} ref={list} contentContainerStyle={styles.list}>
        {(onlyGenre ? [onlyGenre] : GENRES).map((genre) => (
          <View
            key={genre}
            role="group"
            aria-label={genre}
            onLayout={genre === current.genre ? scrollHere : undefined}
            style={styles.genre}
          >
            <Words look="strong" role="heading" aria-level={2} color={colors.gold}>
              {genre}
            </Words>
            {STYLES.filter((style) => style.genre === genre).map((style) => (
              <StyleRow
                key={style.id}
                bandStyle={style}
                isChosen={style === current}
                onChoose={onChange}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  genre: { gap: space.sm },
});
