import { failureText } from '../../chart-book-app/src/music/formats/failures.js';
import { createTranslator } from '../../chart-book-app/src/utils/translator.js';

const { t } = createTranslator();

/** A failure in the words that the app shows. */
export const reasonOf = (failure) => failureText(failure, t);
