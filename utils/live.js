// A live value is { data, status, retry }. `data` is undefined until there is something to show.
import { mapValues } from 'es-toolkit';

const WORST_FIRST = ['denied', 'failed', 'offline', 'loading', 'live'];

/** Joins named live values into one, which has data once they all do. */
export function combineLive(parts) {
  const all = Object.values(parts);
  const isComplete = all.every((part) => part.data !== undefined);
  return {
    data: isComplete ? mapValues(parts, (part) => part.data) : undefined,
    status: WORST_FIRST.find((status) => all.some((part) => part.status === status)),
    retry: () => all.forEach((part) => part.retry()),
  };
}

export const mapLive = (live, convert) => ({
  ...live,
  data: live.data === undefined ? undefined : convert(live.data),
});

/** A combined value is not found when one of these parts is not. */
export const requireLive = (live, ...parts) =>
  mapLive(live, (data) => (parts.some((part) => data[part] === null) ? null : data));
