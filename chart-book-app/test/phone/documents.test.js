import { createDocumentService } from '../../src/services/phone/DocumentService.js';
import { documentPicker } from '../fakes/expoDocumentPicker.js';
import { allFiles, resetDisk } from '../fakes/expoFileSystem.js';

jest.mock('expo-document-picker', () => jest.requireActual('../fakes/expoDocumentPicker.js'));

function pickText(pickedText) {
  documentPicker.pickedText = pickedText;
  return createDocumentService().pickText({ maxBytes: 10 });
}

beforeEach(resetDisk);

test('a picked file is read, and its cached copy is deleted', async () => {
  expect(await pickText('Olé')).toEqual({ text: 'Olé' });
  expect(allFiles()).toEqual([]);
});

test('a file over maxBytes is refused', async () => {
  expect(await pickText('x'.repeat(11))).toEqual({ failure: 'tooLarge' });
});

test('cancelling the picker resolves to null', async () => {
  expect(await pickText(null)).toBeNull();
});
