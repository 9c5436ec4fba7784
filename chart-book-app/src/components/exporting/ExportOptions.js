import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/look.js';
import { PAPER_SIZES } from '../../music/formats/printPage.js';
import { INSTRUMENT_SHIFTS } from '../../music/theory/keys.js';
import { EXPORTERS } from '../../services/exporting/exporters.js';
import { useServices } from '../../stores/hooks.js';
import SwitchRow from '../common/SwitchRow.js';
import Words from '../common/Words.js';
import { bandRows } from './factRows.js';
import Facts from './Facts.js';
import NamedChoice from './NamedChoice.js';

function AudioOptions({ form, disabled }) {
  const { t } = useTranslation();
  const { format, items, loop } = form;
  const rows = useMemo(() => bandRows(format, items[0], t), [format, items, t]);

  return (
    <>
      <Facts rows={rows} />
      {loop && (
        <SwitchRow
          label={t('exporting.onlyLoop')}
          detail={t('exporting.loopBars', {
            first: loop.startMeasure + 1,
            last: loop.endMeasure + 1,
          })}
          value={form.isLoopOnly}
          disabled={disabled}
          onChange={form.setLoopOnly}
        />
      )}
    </>
  );
}

function ChartOptions({ form, isPlaylist, disabled }) {
  const { t } = useTranslation();
  const { print } = useServices();

  return (
    <>
      <NamedChoice
        name="part"
        choices={Object.keys(INSTRUMENT_SHIFTS)}
        value={form.part}
        disabled={disabled}
        onChange={form.setPart}
      />
      {EXPORTERS[form.format].onPaper && (
        <NamedChoice
          name="paper"
          choices={Object.keys(PAPER_SIZES)}
          value={form.paperSize}
          disabled={disabled}
          onChange={form.setPaperSize}
        />
      )}
      {isPlaylist && (
        <Words look="secondary">{t('exporting.book', { count: form.items.length })}</Words>
      )}
      {form.format === 'pdf' && !print.makesPdf && (
        <Words look="secondary">{t('exporting.pdfInBrowser')}</Words>
      )}
    </>
  );
}

/** The options of `form.format`. The section never shrinks, so the tiles above it do not move. */
export default function ExportOptions({ form, isPlaylist, disabled }) {
  const [minHeight, setMinHeight] = useState(0);
  const handleLayout = ({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height));

  return (
    <View style={[styles.options, { minHeight }]} onLayout={handleLayout}>
      {EXPORTERS[form.format].isPlayed ? (
        <AudioOptions form={form} disabled={disabled} />
      ) : (
        <ChartOptions form={form} isPlaylist={isPlaylist} disabled={disabled} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
});
