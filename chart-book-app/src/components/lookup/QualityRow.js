import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import Button from '../common/Button.js';
import ChipGroup from '../common/ChipGroup.js';
import Sheet from '../common/Sheet.js';
import QualityGroups from './QualityGroups.js';
import { qualityOptions } from './qualityOptions.js';

const COMMON_QUALITIES = ['', '-', '7', '-7', '^7', 'sus', '6', '9', 'add9', '-7b5', 'o7', '+'];

/** The common qualities in one row, with a button that opens all of them in a sheet. */
export default function QualityRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const qualities = COMMON_QUALITIES.includes(value)
    ? COMMON_QUALITIES
    : [value, ...COMMON_QUALITIES];

  function handleSheetChange(quality) {
    setSheetOpen(false);
    onChange(quality);
  }

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipGroup
          scrolls
          label={t('learn.lookup.quality')}
          options={qualityOptions(qualities, t)}
          value={value}
          onChange={onChange}
        />
      </View>
      <Button
        kind="secondary"
        text={t('learn.lookup.all')}
        label={t('learn.lookup.allQualities')}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('learn.lookup.allQualities')} onClose={() => setSheetOpen(false)}>
          <QualityGroups value={value} onChange={handleSheetChange} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  chips: { flex: 1 },
});
