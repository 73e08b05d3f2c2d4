// Instants are milliseconds since 1970. This file turns them into a zone's dates and clock times.
import { memoize } from 'es-toolkit';
import { DateTime, IANAZone } from 'luxon';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const floorToMinute = (instant) => Math.floor(instant / MINUTE) * MINUTE;

export const isTimeZone = (name) => /^[A-Za-z]/.test(name) && IANAZone.isValidZone(name);

// Asking Intl is slow, and an offset holds for a whole day on all but two days a year.
const offsetsOf = memoize((timezone) => {
  const zone = IANAZone.create(timezone);
  const atStartOf = memoize((day) => zone.offset(day * DAY));
  return (instant) => {
    const day = Math.floor(instant / DAY);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : zone.offset(instant);
  };
});

const wallTime = (instant, timezone) => instant + offsetsOf(timezone)(instant) * MINUTE;

const dateOfDay = memoize((day) => new Date(day * DAY).toISOString().slice(0, 10));

export const dateAt = (instant, timezone) =>
  dateOfDay(Math.floor(wallTime(instant, timezone) / DAY));

export const clockAt = (instant, timezone) =>
  new Date(wallTime(instant, timezone)).toISOString().slice(11, 16);

/** A clock time that occurs twice means the first; one that is skipped moves forward. */
export function instantAt(date, clock, timezone) {
  const readings = DateTime.fromISO(`${date}T${clock}`, { zone: timezone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
}
