import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { useBackup } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import ProgressBar from '../common/ProgressBar.js';
import Words from '../common/Words.js';

export default function JobProgress() {
  const { t } = useTranslation();
  const { step, fraction, values } = useBackup((state) => state.progress);
  const cancel = useBackup((state) => state.cancel);
  const label = t(`backup.steps.${step}`, values);
  return (
    <View style={styles.progress}>
      <View style={styles.meter}>
        <Words look="secondary" role="status">
          {label}
        </Words>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 12,
    borderRadius: radius.row,
    backgroundColor: colors.row,
  },
  meter: { flex: 1, gap: space.sm },
});
