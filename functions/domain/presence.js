// A member's presence is the little that the live board needs to know of their sessions.
import { pick, sortBy } from 'es-toolkit';
import { autoCloseTime } from './hours/autoClose.js';
import { isOpen } from './spans.js';
import { DAY } from './time.js';

export const AWAY = { open: null, auto_close_at: null, recent: [] };

// Reaches back to the start of a shift of yesterday that ends today.
const RECENT = 2 * DAY;

const brief = (session) =>
  pick(session, ['id', 'date', 'branch_id', 'check_in', 'check_out', 'late_minutes']);

/** The presence once the records `before` have become `after`. Those may be of other months. */
export function presenceAfter(stored, before, after, now) {
  const loaded = new Set(before.sessions.map(({ id }) => id));
  const untouched = stored?.recent?.filter(({ id }) => !loaded.has(id)) ?? [];
  const closed = [...untouched, ...after.sessions].filter(
    (session) => session.check_out > now - RECENT,
  );
  const open = after.sessions.find(isOpen);
  return {
    open: open ? brief(open) : null,
    auto_close_at: open ? autoCloseTime(open, after.shifts) : null,
    recent: sortBy(closed, ['check_in']).map(brief),
  };
}
