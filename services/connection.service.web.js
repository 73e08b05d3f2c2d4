// In Chromium, NetInfo listens only for changes of connection type, and misses these events.
const EVENTS = ['online', 'offline'];

export const isOnline = () => navigator.onLine;

export function watchConnection(onChange) {
  EVENTS.forEach((event) => window.addEventListener(event, onChange));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, onChange));
}
