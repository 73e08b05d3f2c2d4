import * as en from './en/index.js';

/** What the server writes to people, by language and namespace. */
export const sharedTexts = { en: { ...en } };
