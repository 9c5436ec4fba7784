import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { useImporting } from '../../stores/hooks.js';
import { getSuggestedResolution } from '../../stores/importing/findDuplicates.js';
import Button from '../common/Button.js';
import Dialog from '../common/Dialog.js';
import Row from '../common/Row.js';
import SwitchRow from '../common/SwitchRow.js';
import { useScreenShape } from '../common/useScreenShape.js';
import ChartPreviewSheet from './ChartPreviewSheet.js';

const RESOLUTIONS = ['keepBoth', 'replace', 'skip'];

/** Asks what to do with the first unresolved duplicate. */
export default function DuplicateDialog() {
  const { t } = useTranslation();
  const { isShort } = useScreenShape();
  const unresolved = useImporting((state) => state.unresolved);
  const duplicates = useImporting((state) => state.duplicates);
  const resolveDuplicate = useImporting((state) => state.resolveDuplicate);
  const dismissPrompt = useImporting((state) => state.dismissPrompt);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const [isComparing, setComparing] = useState(false);

  const [candidate] = unresolved;
  const duplicate = duplicates.get(candidate.id);
  const sameCount = unresolved.filter(({ id }) => duplicates.get(id).isSameChart).length;
  const differentCount = unresolved.length - sameCount;
  const remainingCounts = [
    differentCount > 0 && t('importing.duplicate.differentCount', { count: differentCount }),
    sameCount > 0 && t('importing.duplicate.sameCount', { count: sameCount }),
  ];

  return (
    <Dialog
      title={t('importing.duplicate.title', { title: candidate.row.title })}
      message={t(
        duplicate.isSameChart ? 'importing.duplicate.same' : 'importing.duplicate.different'
      )}
      actions={[{ label: t('common.cancel'), kind: 'plain', onPress: dismissPrompt }]}
      closeLabel={null}
      onClose={dismissPrompt}
    >
      {!duplicate.isSameChart && (
        <Row
          leadsOn
          icon={GitCompareArrows}
          label={t('importing.duplicate.compare')}
          onPress={() => setComparing(true)}
        />
      )}
      {unresolved.length > 1 && (
        <SwitchRow
          label={t('importing.duplicate.applyToAll')}
          detail={remainingCounts.filter(Boolean).join(' · ')}
          value={appliesToAll}
          onChange={setAppliesToAll}
        />
      )}
      <View style={[styles.choices, isShort && styles.choicesInRow]}>
        {RESOLUTIONS.map((resolution) => (
          <Button
            key={resolution}
            label={t(`importing.duplicate.${resolution}`)}
            kind={resolution === getSuggestedResolution(duplicate) ? 'primary' : 'secondary'}
            style={styles.choice}
            onPress={() => resolveDuplicate(resolution, { appliesToAll })}
          />
        ))}
      </View>
      {isComparing && (
        <ChartPreviewSheet candidateId={candidate.id} onClose={() => setComparing(false)} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, marginBottom: -space.md },
  choicesInRow: { flexDirection: 'row' },
  choice: { flexGrow: 1 },
});
