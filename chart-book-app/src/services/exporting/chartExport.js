import { writeMusicXml } from '../../music/formats/musicXml.js';
import { PAPER_SIZES, printPageParts } from '../../music/formats/printPage.js';
import { createTimeSlicer } from '../../utils/slices.js';

const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE|CR|GT|PA|PR|DO|SV)\b/;

export const localPaperSize = () =>
  LETTER_REGIONS.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'letter' : 'a4';

/** The parts of one song must not overwrite each other where they are saved. */
const nameOf = ({ title, part, t }) =>
  part === 'C' ? title : t('exporting.partFileName', { title, part });

async function engrave(services, { loadFonts, signal, onProgress, ...book }) {
  const fonts = await loadFonts(services);
  const yieldIfDue = createTimeSlicer(signal);
  // A book goes over its songs twice: to number the contents, and to draw them.
  const partCount = 2 * book.items.length + 2;
  const parts = [];
  for (const part of printPageParts({ ...book, fonts })) {
    parts.push(part);
    onProgress(Math.min(1, parts.length / partCount));
    await yieldIfDue();
  }
  return { html: parts.join(''), name: nameOf(book), paper: PAPER_SIZES[book.paperSize], signal };
}

export const printCharts = async (services, job) =>
  services.print.print(await engrave(services, job));

export const exportPdf = async (services, job) =>
  services.print.sharePdf(await engrave(services, job));

export function exportMusicXml({ files }, { title, items: [item], part, t, signal }) {
  const xml = writeMusicXml(
    { ...item.song, tempo: item.settings.tempo },
    { key: item.soundingKey, part, partName: t(`exporting.part.${part}`) }
  );
  return files.deliver({
    name: nameOf({ title, part, t }),
    extension: 'musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
    chunks: [xml],
    signal,
  });
}
