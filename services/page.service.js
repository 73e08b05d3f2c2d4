/** Only in a browser is there a page around the app. */
export function preparePage() {}
