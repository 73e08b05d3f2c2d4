import { createInstance } from 'i18next';
import { LANGUAGES } from '../domain/languages.js';
import { sharedTexts } from '../localization/texts.js';

const i18n = createInstance();
i18n.init({
  resources: sharedTexts,
  fallbackLng: LANGUAGES[0],
  // Mail and push are plain text.
  interpolation: { escapeValue: false },
});

export const translator = (language, namespace) => i18n.getFixedT(language, namespace);
