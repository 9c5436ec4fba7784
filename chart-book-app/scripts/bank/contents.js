import { writeBankFile } from '../../src/music/formats/bankFile.js';
import { cutClips } from './cutting.js';
import { PITCHED_RECIPES } from './pitchedRecipes.js';
import { copyrightNotice, openSynth } from './soundFont.js';
import { STROKE_RECIPES } from './strokeRecipes.js';

const RECIPES = { ...PITCHED_RECIPES, ...STROKE_RECIPES };

/** Metro bundles only the assets that some module names. */
const assetModule = (names) =>
  [
    ...names.map((name, i) => `import file${i} from './${name}.wav';`),
    'export const BANK_ASSETS = {',
    ...names.map((name, i) => `  '${name}': file${i},`),
    '};\n',
  ].join('\n');

/** Yields the name and contents of each file in the bank. */
export async function* bankContents() {
  const synth = await openSynth();
  const notice = copyrightNotice();
  for (const [name, recipe] of Object.entries(RECIPES)) {
    const clips = cutClips(synth, recipe);
    yield [`${name}.wav`, writeBankFile({ sampleRate: recipe.rate, clips, notice })];
  }
  yield ['COPYRIGHT.txt', notice];
  yield ['notice.js', `export const SAMPLE_NOTICE = ${JSON.stringify(notice)};\n`];
  yield ['index.js', assetModule(Object.keys(RECIPES))];
}
