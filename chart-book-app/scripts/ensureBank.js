import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  writeFileSync,
} from 'node:fs';

export const BANK_FOLDER = new URL('../assets/bank/', import.meta.url);

const RECIPE_FOLDER = new URL('bank/', import.meta.url);
const STAMP = 'stamp.json';

const inBank = (name) => new URL(name, BANK_FOLDER);

function hashRecipe() {
  const sources = [
    ...readdirSync(RECIPE_FOLDER).map((name) => new URL(name, RECIPE_FOLDER)),
    new URL('../src/music/formats/bankFile.js', import.meta.url),
    new URL('../src/music/formats/wav.js', import.meta.url),
    new URL(import.meta.resolve('spessasynth_core')),
  ];
  const hash = createHash('sha256');
  for (const source of sources) hash.update(readFileSync(source));
  return hash.digest('hex');
}

function isFresh(recipe) {
  if (!existsSync(inBank(STAMP))) return false;
  const stamp = JSON.parse(readFileSync(inBank(STAMP), 'utf8'));
  return stamp.recipe === recipe && stamp.files.every((name) => existsSync(inBank(name)));
}

/** Test processes may build at the same time, so no file is ever seen half written. */
function writeWhole(name, contents) {
  const draft = inBank(`${name}.${process.pid}`);
  writeFileSync(draft, contents);
  renameSync(draft, inBank(name));
}

/** Cuts the sample bank, unless it is complete and was cut by today's recipe. */
export async function ensureBank() {
  const recipe = hashRecipe();
  if (isFresh(recipe)) return;

  if (process.stderr.isTTY) console.error('Cutting the sample bank…');
  const { bankContents } = await import('./bank/contents.js');
  mkdirSync(BANK_FOLDER, { recursive: true });
  const files = [];
  for await (const [name, contents] of bankContents()) {
    writeWhole(name, contents);
    files.push(name);
  }
  writeWhole(STAMP, JSON.stringify({ recipe, files }));
}
