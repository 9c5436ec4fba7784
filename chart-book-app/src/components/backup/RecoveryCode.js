import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/look.js';
import { useBackup, useServices, useStores } from '../../stores/hooks.js';
import Button from '../common/Button.js';
import Group from '../common/Group.js';
import { useGoBack } from '../common/useGoBack.js';
import Words from '../common/Words.js';
import { useIsNarrow } from './useIsNarrow.js';

export default function RecoveryCode({ code }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const codeLook = useIsNarrow() ? 'strong' : 'subheading';
  const { clipboard } = useServices();
  const { notices } = useStores();
  const forgetRecoveryCode = useBackup((state) => state.forgetRecoveryCode);

  const handleCopy = () =>
    clipboard.copy(code).then(
      () => notices.getState().show('backup.code.copied'),
      () => notices.getState().showFailure('backup.code.notCopied')
    );

  function handleDone() {
    goBack();
    forgetRecoveryCode();
  }

  return (
    <>
      <Group title={t('backup.code.title')} note={t('backup.code.note')}>
        <Words selectable look={codeLook} color={colors.teal} style={styles.code}>
          {code}
        </Words>
        <Button kind="secondary" icon={Copy} label={t('backup.code.copy')} onPress={handleCopy} />
      </Group>
      <Button label={t('backup.code.done')} onPress={handleDone} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    marginVertical: space.sm,
    paddingVertical: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.page,
    textAlign: 'center',
  },
});
