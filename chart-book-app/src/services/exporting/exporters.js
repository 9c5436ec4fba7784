import { performanceSeconds } from '../../music/band/perform.js';
import { hasChords } from '../../music/chart/song.js';
import { LIMITS } from '../../music/limits.js';
import { exportBand, exportMidi, performanceOf } from './audioExport.js';
import { exportMusicXml, exportPdf, printCharts } from './chartExport.js';

/** Each format's `run(services, job)`. One that is `onPaper` can also take a whole playlist. */
export const EXPORTERS = {
  print: { run: printCharts, onPaper: true },
  pdf: { run: exportPdf, onPaper: true },
  musicXml: { run: exportMusicXml },
  wav: { run: exportBand, isPlayed: true },
  aac: { run: exportBand, isPlayed: true },
  midi: { run: exportMidi, isPlayed: true },
};

export const playedSeconds = (item) => performanceSeconds(item.song, performanceOf(item));

/** @returns {'noChords'|'tooLong'|null} Why these songs cannot be exported so. */
export function refusalOf(format, items) {
  if (!items.some(({ song }) => hasChords(song))) return 'noChords';
  const { isPlayed } = EXPORTERS[format];
  return isPlayed && playedSeconds(items[0]) > LIMITS.audioExportSeconds ? 'tooLong' : null;
}
