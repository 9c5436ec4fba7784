import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { outgoingFile, shareFile } from './FileService.js';

// Without textZoom, Android would enlarge the chords by the system's text size.
const pageOf = ({ html, paper }) => ({ html, ...paper, textZoom: 100 });

export function createPrintService() {
  return {
    makesPdf: true,

    print: (job) =>
      printAsync(pageOf(job)).catch((error) => {
        // This is how iOS says that its print sheet was closed.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      }),

    async sharePdf(job) {
      const pdf = new File((await printToFileAsync(pageOf(job))).uri);
      if (job.signal.aborted) return pdf.delete();
      await pdf.move(outgoingFile(job.name, 'pdf'));
      await shareFile(pdf, 'application/pdf');
    },
  };
}
