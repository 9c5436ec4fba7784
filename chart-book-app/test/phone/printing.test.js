import { Platform } from 'react-native';
import { settingsFor } from '../../src/music/chart/songSettings.js';
import { exportPdf, printCharts } from '../../src/services/exporting/chartExport.js';
import { createPrintService } from '../../src/services/phone/PrintService.js';
import { createTranslator } from '../../src/utils/translator.js';
import { allFiles, resetDisk } from '../fakes/expoFileSystem.js';
import { printDevice } from '../fakes/expoPrint.js';
import { sharedFiles } from '../fakes/expoSharing.js';
import { plainSong } from '../fakes/songs.js';

jest.mock('expo-print', () => jest.requireActual('../fakes/expoPrint.js'));
jest.mock('expo-sharing', () => jest.requireActual('../fakes/expoSharing.js'));

const SONG = plainSong('C|G7', { title: 'A/B' });
const services = { print: createPrintService() };

const createJob = (signal = new AbortController().signal) => ({
  title: SONG.title,
  items: [{ song: SONG, settings: settingsFor(SONG), soundingKey: 'C' }],
  part: 'Eb',
  paperSize: 'a4',
  loadFonts: async () => ({}),
  t: createTranslator().t,
  onProgress() {},
  signal,
});

beforeEach(() => {
  resetDisk();
  printDevice.reset();
  sharedFiles.length = 0;
});

test.each([
  ['PDF', exportPdf],
  ['print', printCharts],
])('%s uses the chosen paper size and ignores the system text size', async (_name, runExport) => {
  await runExport(services, createJob());
  expect(printDevice.documents).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);
});

test('a PDF is shared under the name of its song and part', async () => {
  await exportPdf(services, createJob());
  const [{ file, mimeType }] = sharedFiles;
  expect([file.name, mimeType]).toEqual(['A-B (Eb).pdf', 'application/pdf']);
  expect(allFiles()).toHaveLength(1);
});

test('cancelling while the system renders the PDF leaves no file', async () => {
  const controller = new AbortController();
  printDevice.onRender = () => controller.abort();
  await exportPdf(services, createJob(controller.signal));
  expect(allFiles()).toEqual([]);
  expect(sharedFiles).toEqual([]);
});

test('dismissing the print dialog is not an error', async () => {
  printDevice.dialogResult = 'dismissed';
  await expect(printCharts(services, createJob())).resolves.toBeUndefined();
});

if (Platform.OS === 'ios') {
  test('a failed print job rejects', async () => {
    printDevice.dialogResult = 'failed';
    await expect(printCharts(services, createJob())).rejects.toMatchObject({
      code: 'ERR_PRINTING_JOB_FAILED',
    });
  });
}
