/** The first is the default. */
export const LANGUAGES = ['en', 'tr'];
