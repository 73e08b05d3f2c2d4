import { countOf, findAll } from '../core/documents.js';
import { firstOfMonth, lastOfMonth, plusDays } from '../domain/calendar.js';
import { SESSION_REACH, SHIFT_REACH } from '../domain/hours/periods.js';
import { DAY, instantAt, MINUTE } from '../domain/time.js';

const MOST_LISTED = 20;

/** When the month is over, and no new scan can join one of its shifts or sessions any more. */
async function settledAt({ company, docs, now }, last) {
  const end = instantAt(plusDays(last, 1), '00:00', company.timezone);
  if (now < end || now > end + 3 * DAY) return end;
  async function latest(collection, field) {
    const ofLastDays = collection.where('date', 'in', [plusDays(last, -1), last]);
    const [record] = await findAll(ofLastDays.orderBy(field, 'desc').limit(1));
    return record?.[field] ?? 0;
  }
  const [shiftEnd, checkOut] = await Promise.all([
    latest(docs.shifts, 'end'),
    latest(docs.sessions, 'check_out'),
  ]);
  return Math.max(end, shiftEnd + SHIFT_REACH, checkOut + SESSION_REACH + MINUTE);
}

/** What keeps a month from being locked, other than its draft. */
export async function obstaclesToLock(context, month) {
  const { docs, now } = context;
  const [first, last] = [firstOfMonth(month), lastOfMonth(month)];
  const inMonth = (query, field = 'date') =>
    query.where(field, '>=', first).where(field, '<=', last);
  const pending = (collection) => collection.where('status', '==', 'pending');

  const [until, open, unreviewed, corrections, leave] = await Promise.all([
    settledAt(context, last),
    findAll(inMonth(docs.presence, 'open.date').select('open').limit(MOST_LISTED)),
    countOf(inMonth(docs.reviews)),
    countOf(inMonth(pending(docs.corrections))),
    findAll(
      pending(docs.leaveRequests)
        .where('from', '<=', plusDays(last, 1))
        .select('from', 'to', 'days'),
    ),
  ]);
  // Hours after midnight on the first may count on the month's last night.
  const bearsOnMonth = ({ from, to, days }) =>
    first <= to && (from <= last || days[0]?.date <= last);
  const counts = {
    unreviewed,
    corrections,
    leave: leave.filter(bearsOnMonth).length,
  };

  return [
    // While the month runs, people at work are no news.
    ...(now < until
      ? [{ kind: 'running', until }]
      : open.map(({ id, open: { date } }) => ({ kind: 'open', member: id, date }))),
    ...Object.entries(counts).flatMap(([kind, count]) => (count > 0 ? [{ kind, count }] : [])),
  ];
}
