import FileOutput from 'lucide-react-native/icons/file-output';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORTERS, refusalOf } from '../../services/exporting/exporters.js';
import { useServices, useStores } from '../../stores/hooks.js';
import { loadPrintFonts } from '../chart/chartFonts.js';
import Banner from '../common/Banner.js';
import Sheet from '../common/Sheet.js';
import Words from '../common/Words.js';
import ExportButton from './ExportButton.js';
import ExportOptions from './ExportOptions.js';
import FormatTiles from './FormatTiles.js';
import { useExportForm } from './useExportForm.js';
import { useExportJob } from './useExportJob.js';

const SONG_FORMATS = Object.keys(EXPORTERS);
const PLAYLIST_FORMATS = SONG_FORMATS.filter((format) => EXPORTERS[format].onPaper);

/**
 * A sheet with `children` above the export formats, and the export button fixed in its footer.
 * Each of `items` is `{song, settings, soundingKey}`; with none, only `children` are shown.
 * `documentTitle` names the exported file.
 */
export default function ExportSheet({
  title,
  subtitle,
  documentTitle,
  items,
  isPlaylist,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const services = useServices();
  const { preferences } = useStores();
  const form = useExportForm(items);
  const job = useExportJob();
  const { format, part, paperSize } = form;
  const refusal = useMemo(() => refusalOf(format, form.items), [format, form.items]);
  const hasItems = items.length > 0;

  function handleExport() {
    const { chordSpelling: spelling, measuresPerRow } = preferences.getState();
    const content = { format, title: documentTitle, items: form.items, isPlaylist };
    const page = { part, paperSize, spelling, measuresPerRow, loadFonts: loadPrintFonts, t };
    job.start((control) => EXPORTERS[format].run(services, { ...content, ...page, ...control }));
  }

  const footer = (
    <>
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

  return (
    <Sheet title={title} subtitle={subtitle} footer={hasItems && footer} onClose={onClose}>
      {children}
      {hasItems && (
        <>
          <Words look="subheading" role="heading" aria-level={2}>
            {t('exporting.title')}
          </Words>
          <FormatTiles
            formats={isPlaylist ? PLAYLIST_FORMATS : SONG_FORMATS}
            value={format}
            disabled={job.isRunning}
            onChange={form.setFormat}
          />
          <ExportOptions form={form} isPlaylist={isPlaylist} disabled={job.isRunning} />
        </>
      )}
    </Sheet>
  );
}
