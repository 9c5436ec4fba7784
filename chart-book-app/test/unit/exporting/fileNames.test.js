import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { safeFileName } from '../../../src/utils/fileNames.js';

const MAX_FILE_NAME_BYTES = 255;

test('a title stays readable as a file name', () => {
  const expectedNames = {
    'A/B <script> & "Co"': "A-B (script) & 'Co'.pdf",
    'Água de Beber': 'Água de Beber.pdf',
    上を向いて歩こう: '上を向いて歩こう.pdf',
    'What Is This Thing?': 'What Is This Thing.pdf',
    'Blues [Live]': 'Blues (Live).pdf',
    '../../Blues': '-..-Blues.pdf',
    '...': 'Shedbook.pdf',
    Con: 'Con_.pdf',
    'Con Alma': 'Con Alma.pdf',
  };
  for (const [title, expected] of Object.entries(expectedNames)) {
    assert.equal(safeFileName(title, 'pdf'), expected);
  }
});

test('any title gives a valid, non-hidden file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (title) => {
      const fileName = safeFileName(title, 'musicxml');
      assert.match(fileName, /^[^./\\][^/\\:*?"<>|\p{Cc}]*\.musicxml$/u);
      assert.ok(Buffer.byteLength(fileName) <= MAX_FILE_NAME_BYTES);
    }),
    { seed: 1 }
  );
});
