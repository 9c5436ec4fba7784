import FileOutput from 'lucide-react-native/icons/file-output';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_SIZES } from '../../music/formats/printPage.js';
import { INSTRUMENT_SHIFTS } from '../../music/theory/keys.js';
import { localPaperSize } from '../../services/exporting/chartExport.js';
import { EXPORTERS, refusalOf } from '../../services/exporting/exporters.js';
import { usePreferences, useServices, useStores } from '../../stores/hooks.js';
import { loadPrintFonts } from '../chart/chartFonts.js';
import Banner from '../common/Banner.js';
import SwitchRow from '../common/SwitchRow.js';
import Words from '../common/Words.js';
import ExportButton from './ExportButton.js';
import { bandRows } from './factRows.js';
import Facts from './Facts.js';
import FormatTiles from './FormatTiles.js';
import NamedChoice from './NamedChoice.js';
import { useExportJob } from './useExportJob.js';

const SONG_FORMATS = Object.keys(EXPORTERS);
const BOOK_FORMATS = SONG_FORMATS.filter((format) => EXPORTERS[format].onPaper);

const withoutLoop = (item) => ({ ...item, settings: { ...item.settings, loop: null } });

/** The export half of a share sheet. Each of `items` is `{song, settings, soundingKey}`. */
export default function ExportActions({ title, items: given, isPlaylist }) {
  const { t } = useTranslation();
  const services = useServices();
  const { preferences } = useStores();
  const paperSize = usePreferences((state) => state.paperSize) ?? localPaperSize();
  const [format, setFormat] = useState('pdf');
  const [part, setPart] = useState(preferences.getState().globalTranspose);
  const [isLooped, setLooped] = useState(true);
  const job = useExportJob();

  const { run, onPaper, isPlayed } = EXPORTERS[format];
  const loop = isPlayed && given[0].settings.loop;
  const items = useMemo(() => (isLooped ? given : given.map(withoutLoop)), [given, isLooped]);
  const refusal = refusalOf(format, items);

  function handleExport() {
    const { chordSpelling: spelling, measuresPerRow } = preferences.getState();
    const page = { part, paperSize, spelling, measuresPerRow, loadFonts: loadPrintFonts, t };
    job.start((control) =>
      run(services, { format, title, items, isPlaylist, ...page, ...control })
    );
  }

  return (
    <>
      <Words look="subheading" role="heading" aria-level={2}>
        {t('exporting.title')}
      </Words>
      <FormatTiles
        formats={isPlaylist ? BOOK_FORMATS : SONG_FORMATS}
        value={format}
        disabled={job.isRunning}
        onChange={setFormat}
      />
      {isPlayed ? (
        <Facts rows={bandRows(format, items[0], t)} />
      ) : (
        <NamedChoice
          name="part"
          choices={Object.keys(INSTRUMENT_SHIFTS)}
          value={part}
          disabled={job.isRunning}
          onChange={setPart}
        />
      )}
      {onPaper && (
        <NamedChoice
          name="paper"
          choices={Object.keys(PAPER_SIZES)}
          value={paperSize}
          disabled={job.isRunning}
          onChange={(size) => preferences.getState().change({ paperSize: size })}
        />
      )}
      {loop && (
        <SwitchRow
          label={t('exporting.onlyLoop')}
          detail={t('exporting.loopBars', {
            first: loop.startMeasure + 1,
            last: loop.endMeasure + 1,
          })}
          value={isLooped}
          disabled={job.isRunning}
          onChange={setLooped}
        />
      )}
      {isPlaylist && !refusal && (
        <Words look="secondary">{t('exporting.book', { count: items.length })}</Words>
      )}
      {format === 'pdf' && !services.print.makesPdf && !refusal && (
        <Words look="secondary">{t('exporting.pdfInBrowser')}</Words>
      )}
      {refusal && <Banner isFailure message={t(`exporting.refusal.${refusal}`)} />}
      <ExportButton
        job={job}
        icon={format === 'print' ? Printer : FileOutput}
        label={t(`exporting.formats.${format}.action`, { count: items.length })}
        disabled={Boolean(refusal)}
        onPress={handleExport}
      />
    </>
  );
}
