export function preparePage({ language, isDark }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
}

// When its connection drops, Firestore's transport loads a picture from google.com as a test.
document.head.append(
  Object.assign(document.createElement('meta'), {
    httpEquiv: 'Content-Security-Policy',
    content: "img-src 'self' data: blob:",
  }),
);
