import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

// A fake of expo-print, modelled on ExpoPrintToFile.swift, ExpoPrintWithPrinter.swift and
// PrintModule.kt.

const LETTER_SIZE = { width: 612, height: 792 };

const createInitialState = () => ({
  /** The options of each rendered document, with the library's defaults applied. */
  documents: [],
  /** How the user leaves the print dialog: 'printed', 'dismissed' or 'failed'. */
  dialogResult: 'printed',
  /** Called while a document is being rendered. */
  onRender() {},
});

export const printDevice = {
  ...createInitialState(),
  reset: () => Object.assign(printDevice, createInitialState()),
};

const IOS_ERROR_CODES = { dismissed: 'ERR_PRINT_INCOMPLETE', failed: 'ERR_PRINTING_JOB_FAILED' };

function renderDocument(options) {
  printDevice.documents.push({ ...LETTER_SIZE, ...options });
  printDevice.onRender();
}

/** Android resolves when its dialog opens, so it never reports the result. */
export async function printAsync(options) {
  renderDocument(options);
  const code = IOS_ERROR_CODES[printDevice.dialogResult];
  if (Platform.OS === 'ios' && code) throw Object.assign(new Error(code), { code });
}

export async function printToFileAsync(options) {
  renderDocument(options);
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
  file.create({ intermediates: true });
  return { uri: file.uri };
}
