import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/look.js';
import { useImporting } from '../../stores/hooks.js';
import { searchRows } from '../../utils/songRows.js';
import BackHeader from '../common/BackHeader.js';
import Button from '../common/Button.js';
import { useHardwareBack } from '../common/useHardwareBack.js';
import { useSelection } from '../common/useSelection.js';
import Words from '../common/Words.js';
import VirtualList from '../common/VirtualList.js';
import CandidateCard from './CandidateCard.js';
import ChartPreviewSheet from './ChartPreviewSheet.js';
import PreviewListHeader from './PreviewListHeader.js';

const getId = ({ id }) => id;

export default function ImportPreview() {
  const { t } = useTranslation();
  const candidates = useImporting((state) => state.candidates);
  const duplicates = useImporting((state) => state.duplicates);
  const isSaving = useImporting((state) => state.phase === 'saving');
  const importSongs = useImporting((state) => state.importSongs);
  const resetImport = useImporting((state) => state.resetImport);
  const [selection, toggleSelection, setSelection] = useSelection(
    () => new Set(candidates.map(getId))
  );
  const [query, setQuery] = useState('');
  const [viewedId, setViewedId] = useState(null);

  const rows = useMemo(
    () =>
      searchRows(
        candidates.map(({ row }) => row),
        query
      ),
    [candidates, query]
  );
  const areRowsSelected = rows.every(({ id }) => selection.has(id));
  const importLabel =
    selection.size === candidates.length
      ? t('importing.importAll')
      : t('importing.importSelected', { count: selection.size });

  function handleBack() {
    if (!isSaving) resetImport();
  }
  useHardwareBack(handleBack);

  function handleToggleRows() {
    const nextSelection = new Set(selection);
    for (const { id } of rows) {
      if (areRowsSelected) nextSelection.delete(id);
      else nextSelection.add(id);
    }
    setSelection(nextSelection);
  }

  const renderRow = ({ item }) => (
    <CandidateCard
      row={item}
      isDuplicate={duplicates.has(item.id)}
      isSelected={selection.has(item.id)}
      onToggle={toggleSelection}
      onViewChart={setViewedId}
    />
  );

  return (
    <>
      <BackHeader
        title={t('importing.title')}
        subtitle={t('importing.selected', { count: selection.size })}
        onBack={handleBack}
      >
        {candidates.length > 1 && (
          <Button
            kind="plain"
            label={t(areRowsSelected ? 'importing.selectNone' : 'importing.selectAll')}
            disabled={isSaving || rows.length === 0}
            onPress={handleToggleRows}
          />
        )}
      </BackHeader>
      <View style={[styles.list, isSaving && styles.inactive]}>
        <VirtualList
          data={rows}
          renderItem={renderRow}
          keyExtractor={getId}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={<PreviewListHeader query={query} onChangeQuery={setQuery} />}
          ListEmptyComponent={<Words look="secondary">{t('importing.noMatch')}</Words>}
        />
      </View>
      <View style={styles.footer}>
        <Button
          kind="secondary"
          label={t('common.cancel')}
          disabled={isSaving}
          onPress={resetImport}
        />
        <Button
          label={isSaving ? t('importing.saving') : importLabel}
          busy={isSaving}
          disabled={selection.size === 0}
          style={styles.importButton}
          onPress={() => importSongs(selection)}
        />
      </View>
      {viewedId && <ChartPreviewSheet candidateId={viewedId} onClose={() => setViewedId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  inactive: { opacity: 0.5, pointerEvents: 'none' },
  listContent: { paddingHorizontal: space.md },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  importButton: { flex: 1 },
});
