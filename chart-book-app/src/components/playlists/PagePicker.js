import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/look.js';
import ChipGroup from '../common/ChipGroup.js';

/** Pagination chips (1–50, 51–100, …). `onChange` receives the zero-based page index. */
export default function PagePicker({ startIndex, pageSize, itemCount, onChange }) {
  const { t } = useTranslation();
  const options = Array.from({ length: Math.ceil(itemCount / pageSize) }, (_, value) => ({
    value,
    label: t('playlists.page', {
      first: value * pageSize + 1,
      last: Math.min(itemCount, (value + 1) * pageSize),
    }),
  }));
  return (
    <ChipGroup
      scrolls
      label={t('playlists.pages')}
      options={options}
      value={startIndex / pageSize}
      onChange={onChange}
      style={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.md, paddingTop: space.sm },
});
