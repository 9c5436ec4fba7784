// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import english from '../constants/text/english.js';

export function createTranslator() {
  const translator = createInstance();
  translator.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // React draws strings as text, so escaping here would show the entities.
    interpolation: { escapeValue: false },
  });
  return translator;
}
