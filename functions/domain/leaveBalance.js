// A member's ledger holds their own `allowances` by leave type, a manager's `adjustments`, and a
// line for each of their pending and approved `requests`.
import { groupBy, mapValues, pick, round, sumBy } from 'es-toolkit';
import { isHourly } from './hours/leaveCover.js';
import { overlaps } from './spans.js';

export const EMPTY_LEDGER = { allowances: [], adjustments: [], requests: [] };

export const yearOf = (date) => Number(date.slice(0, 4));

export const isInForce = ({ status, withdrawn }) => status === 'approved' && !withdrawn;

/** The days that a request draws, by calendar year. Hourly leave draws its share of the day. */
export const drawnByYear = (days, member) =>
  mapValues(
    groupBy(days, ({ date }) => yearOf(date)),
    (ofYear) =>
      sumBy(ofYear, ({ taken, expected }) =>
        Math.min(1, taken / (expected || member.usual_week.minutes)),
      ),
  );

export const ledgerLine = (request, member) => ({
  ...pick(request, ['id', 'type_id', 'status', 'unit', 'from', 'to', 'start', 'end']),
  first_counted: request.days[0]?.date ?? request.from,
  drawn: drawnByYear(request.days, member),
});

/** The ledger with this request as it now stands. */
export function withRequest(ledger, request, member) {
  const others = ledger.requests.filter(({ id }) => id !== request.id);
  const holds = request.status === 'pending' || isInForce(request);
  return { ...ledger, requests: holds ? [...others, ledgerLine(request, member)] : others };
}

// Day leave covers a whole night shift, so hours after that midnight are taken already.
const coversNightOf = (line, hourly) =>
  !isHourly(line) && isHourly(hourly) && line.to === hourly.first_counted;

export const clashes = (ledger, line) =>
  ledger.requests.some(
    (other) =>
      other.id !== line.id &&
      (overlaps(other, line) || coversNightOf(other, line) || coversNightOf(line, other)),
  );

/** In days. `left` is null when the member has no limit of this type. */
export function balanceOf(ledger, type, year) {
  const ofType = (lines) => lines.filter(({ type_id }) => type_id === type.id);
  const adjustments = ofType(ledger.adjustments).filter((adjustment) => adjustment.year === year);
  const yearly = ofType(ledger.allowances)[0]?.days ?? type.yearly_days;
  const allowance = (yearly ?? 0) + sumBy(adjustments, ({ days }) => days);
  const [used, pending] = ['approved', 'pending'].map((wanted) =>
    sumBy(ofType(ledger.requests), ({ status, drawn }) => (status === wanted && drawn[year]) || 0),
  );
  const isLimited = yearly !== null || adjustments.length > 0;
  return {
    year,
    allowance,
    used,
    pending,
    left: isLimited ? round(allowance - used - pending, 4) + 0 : null,
  };
}

/** The balance of each year that a request draws on, with the request counted in. */
export const balancesAfter = (ledger, request, type, member) =>
  Object.keys(drawnByYear(request.days, member))
    .map((year) => balanceOf(withRequest(ledger, request, member), type, Number(year)))
    .filter(({ left }) => left !== null);
