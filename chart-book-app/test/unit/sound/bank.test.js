import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { BANK_FOLDER, ensureBank } from '../../../scripts/ensureBank.js';
import { readBankFile } from '../../../src/music/formats/bankFile.js';
import { createSampleLoader } from '../../../src/services/sampleLoader.js';
import { assertBelow } from '../../fakes/numberAssertions.js';

await ensureBank();

const readBankBytes = (name) => readFileSync(new URL(`${name}.wav`, BANK_FOLDER));
const bankNames = readdirSync(BANK_FOLDER)
  .filter((fileName) => fileName.endsWith('.wav'))
  .map((fileName) => fileName.replace('.wav', ''));

test('the bank is smaller than 50 MB', () => {
  const byteCount = bankNames.reduce((sum, name) => sum + readBankBytes(name).length, 0);

  assertBelow(byteCount, 50e6);
});

test('every bank file embeds the copyright notice', () => {
  for (const name of bankNames) {
    assert.match(
      readBankBytes(name).toString('utf8', 0, 4000),
      /Frank Wen.*Permission is hereby granted/s
    );
  }
});

test('a truncated bank file is rejected', () => {
  const truncated = new Uint8Array(readBankBytes('ukulele').subarray(0, -100));

  assert.throws(() => readBankFile(truncated), RangeError);
});

test('an HTML page served in place of a bank file is rejected', () => {
  const page = Buffer.from('<!DOCTYPE html><title>Shedbook</title>');

  assert.throws(() => readBankFile(page), /Not a sample bank file/);
});

test('the loader reads only the files of the requested sounds, once each', async () => {
  const requestedNames = [];
  const loader = createSampleLoader(async (name) => {
    requestedNames.push(name);
    return readBankBytes(name);
  });

  await Promise.all([loader.load(['banjo', 'jazz-kit']), loader.load(['banjo', 'rock-kit'])]);

  assert.deepEqual(requestedNames, ['banjo', 'jazz-kit', 'cymbals', 'hand-drums', 'rock-kit']);
});

test('the loader retries a file after a failed read', async () => {
  let attemptCount = 0;
  const loader = createSampleLoader(async (name) => {
    attemptCount++;
    if (attemptCount === 1) throw new Error('Read failed');
    return readBankBytes(name);
  });

  await assert.rejects(loader.load(['banjo']), /Read failed/);
  await assert.doesNotReject(loader.load(['banjo']));
});
