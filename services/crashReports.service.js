import * as Sentry from '@sentry/react-native';

/** A report holds the error and the user's id. Addresses and breadcrumbs could hold more. */
export function startCrashReports(dsn) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: ({ request, ...event }) => event,
  });
}

export const identifyInCrashReports = (uid) => Sentry.setUser(uid ? { id: uid } : null);

export const reportError = (error) => Sentry.captureException(error);
