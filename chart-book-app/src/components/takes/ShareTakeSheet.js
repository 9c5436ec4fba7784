import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AUDIO_FORMATS, deliverAudio } from '../../services/exporting/audioExport.js';
import { useServices, useTakes } from '../../stores/hooks.js';
import Sheet from '../common/Sheet.js';
import ExportButton from '../exporting/ExportButton.js';
import { lengthRow } from '../exporting/factRows.js';
import Facts from '../exporting/Facts.js';
import FormatTiles from '../exporting/FormatTiles.js';
import { useExportJob } from '../exporting/useExportJob.js';

/** Shares the chosen take, mixed as it is heard. */
export default function ShareTakeSheet({ take, songTitle, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const mix = useTakes((state) => state.mix);
  const sourceOf = useTakes((state) => state.sourceOf);
  const [format, setFormat] = useState('aac');
  const job = useExportJob();

  async function share(control) {
    const title = t('takes.fileName', { song: songTitle, name: take.name });
    const source = await sourceOf(take, () => mix);
    if (source) await deliverAudio(services, source, { format, title, ...control });
  }

  return (
    <Sheet
      title={t('takes.shareTitle', { name: take.name })}
      subtitle={songTitle}
      onClose={onClose}
    >
      <FormatTiles
        formats={Object.keys(AUDIO_FORMATS)}
        value={format}
        disabled={job.isRunning}
        onChange={setFormat}
      />
      <Facts
        rows={[
          [t('takes.mix'), t(mix.withBand ? 'takes.youAndBand' : 'takes.youAlone')],
          lengthRow(format, take.durationSec, t),
        ]}
      />
      <ExportButton
        job={job}
        icon={Share2}
        label={t(`exporting.formats.${format}.action`)}
        onPress={() => job.start(share)}
      />
    </Sheet>
  );
}
