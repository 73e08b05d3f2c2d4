// Hermes has no Intl.PluralRules of its own.
import 'intl-pluralrules';
import { LANGUAGES } from '@tallydoor/functions/domain/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './locales/en';
import * as tr from './locales/tr';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, tr: { translation: { ...tr } } },
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});
