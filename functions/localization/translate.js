import { createInstance } from 'i18next';
import { LANGUAGES } from '../domain/languages.js';
import { formatDate } from './dates.js';
import * as en from './en/index.js';
import * as tr from './tr/index.js';

const i18n = createInstance();
i18n.init({
  resources: { en: { ...en }, tr: { ...tr } },
  lng: LANGUAGES[0],
  fallbackLng: LANGUAGES[0],
  // Mail and notices are plain text.
  interpolation: { escapeValue: false },
});
for (const style of ['day', 'month']) {
  i18n.services.formatter.add(style, (text, language) => formatDate(text, style, language));
}

/** Fills in each part of a text, such as its title and its body. */
function compose(key, parts, values, language) {
  const text = (part) => i18n.t(`${key}.${part}`, { lng: language, replace: values });
  return Object.fromEntries(parts.map((part) => [part, text(part)]));
}

export const describeMail = ({ kind, values }, language) =>
  compose(`mail:${kind}`, ['subject', 'text'], values, language);

export const describeNotice = ({ kind, values }, language) =>
  compose(`notices:${kind}`, ['title', 'body'], values, language);

export const nameOfLeaveType = (id, language) => i18n.t(`leaveTypes:${id}`, { lng: language });

export const describeListProblem = ({ kind, values }, language) =>
  i18n.t([`staffList:${kind}.${values.field}`, `staffList:${kind}`], {
    lng: language,
    replace: values,
  });

export const importedBalanceReason = (language) =>
  i18n.t('staffList:importedBalance', { lng: language });
