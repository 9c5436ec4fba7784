import { BALLAD_STYLES } from './ballad.js';
import { BLUEGRASS_STYLES } from './bluegrass.js';
import { BLUES_STYLES } from './blues.js';
import { BRAZILIAN_STYLES } from './brazilian.js';
import { COUNTRY_AND_FOLK_STYLES } from './countryAndFolk.js';
import { EXTRA_JAZZ_STYLES } from './extraJazz.js';
import { FUNK_AND_SOUL_STYLES } from './funkAndSoul.js';
import { GYPSY_JAZZ_STYLES } from './gypsyJazz.js';
import { LATIN_STYLES } from './latin.js';
import { REGGAE_STYLES } from './reggae.js';
import { ROCK_AND_POP_STYLES } from './rockAndPop.js';
import { SWING_STYLES } from './swing.js';

/** @type {import('./defineGenre.js').Style[]} In the order of the style picker. */
export const STYLES = [
  ...SWING_STYLES,
  ...BALLAD_STYLES,
  ...GYPSY_JAZZ_STYLES,
  ...BLUES_STYLES,
  ...BLUEGRASS_STYLES,
  ...COUNTRY_AND_FOLK_STYLES,
  ...ROCK_AND_POP_STYLES,
  ...FUNK_AND_SOUL_STYLES,
  ...REGGAE_STYLES,
  ...BRAZILIAN_STYLES,
  ...LATIN_STYLES,
  ...EXTRA_JAZZ_STYLES,
];

export const STYLES_BY_ID = new Map(STYLES.map((style) => [style.id, style]));
