import { readFile } from 'node:fs/promises';
import { readWavChunks } from '../../chart-book-app/src/music/formats/wav.js';
import { choose, press } from './controls.js';

/** Exports `format` from the open sheet. Resolves to the download's `{fileName, bytes}`. */
export async function downloadExport(page, format) {
  await choose(page, format);
  const downloadEvent = page.waitForEvent('download');
  await press(page, `Export ${format}`);
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Replaces the print dialog, which headless Chromium lacks. Call it before `page.goto`. */
export const installPrintCapture = (page) =>
  page.addInitScript(() => {
    window.print = () => {
      window.top.printedDocument = {
        fileName: window.top.document.title,
        html: `<!doctype html>${document.documentElement.outerHTML}`,
        pageTexts: Array.from(document.querySelectorAll('section'), (sheet) => sheet.textContent),
      };
    };
  });

/** Presses the button `label`. Resolves to the printed `{fileName, html, pageTexts}`. */
export async function capturePrint(page, label) {
  await page.evaluate(() => delete window.printedDocument);
  await press(page, label);
  const handle = await page.waitForFunction(() => window.printedDocument);
  return handle.jsonValue();
}

/** Decodes a 16-bit stereo WAV file to mono samples from -1 to 1. */
export function decodeWav(bytes) {
  const stereo = new Int16Array(Uint8Array.from(readWavChunks(bytes).get('data')).buffer);
  return Float32Array.from(
    { length: stereo.length / 2 },
    (_, frame) => (stereo[2 * frame] + stereo[2 * frame + 1]) / 65536
  );
}
