import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import Button from '../common/Button.js';
import ProgressBar from '../common/ProgressBar.js';
import Words from '../common/Words.js';

/** The button that starts a `job`, which gives its place to progress and Cancel while that runs. */
export default function ExportButton({ job, ...button }) {
  const { t } = useTranslation();
  if (!job.isRunning) return <Button {...button} />;

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Words look="secondary">
          {t('exporting.working', { percent: Math.floor(job.progress * 100) })}
        </Words>
        <ProgressBar label={t('exporting.progress')} fraction={job.progress} />
      </View>
      <Button
        kind="secondary"
        label={t('exporting.cancel')}
        text={t('common.cancel')}
        onPress={job.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  progress: { flex: 1, gap: 6 },
});
