import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  const current = styleById(value);
  useFocusEffect(useCallback(() => endPreviews, [endPreviews]));

  const listedStyles = useMemo(
    () => STYLES.filter(({ genre }) => !onlyGenre || genre === onlyGenre),
    [onlyGenre]
  );

  const renderItem = ({ item, index }) => (
    <View style={styles.item}>
      {item.genre !== listedStyles[index - 1]?.genre && (
        <Words
          look="strong"
          role="heading"
          aria-level={2}
          color={colors.gold}
          style={styles.heading}
        >
          {item.genre}
        </Words>
      )}
      <StyleRow bandStyle={item} isChosen={item === current} onChoose={onChange} />
    </View>
  );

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
      <FlashList
        key={onlyGenre}
        data={listedStyles}
        initialScrollIndex={
          onlyGenre ? 0 : STYLES.findIndex(({ genre }) => genre === current.genre)
        }
        renderItem={renderItem}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingBottom: space.sm },
  heading: { marginTop: space.xs },
});
