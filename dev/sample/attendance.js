import { findAll } from '@tallydoor/functions/core/documents.js';
import { DAY, MINUTE } from '@tallydoor/functions/domain/time.js';
import { sortBy } from 'es-toolkit';

// Minutes from a shift's start and end. The lists differ in length, so their pairs seldom repeat.
const ARRIVALS = [-6, -2, 1, -9, 4, -3, 0, -5, 23, -1, -7, 2, -4];
const DEPARTURES = [-2, 0, 3, -4, -1, 6, -3];

/** Scans a person in and out of their past shifts, with the odd slip for a manager to review. */
export async function liveThroughShifts({ company, now }, person, seat, { kiosk, branch }) {
  const all = await findAll(company.docs.shifts.where('member_id', '==', person.id));
  const leave = await findAll(company.docs.leaveRequests.where('member_id', '==', person.id));
  const isOff = ({ date }) => leave.some(({ from, to }) => from <= date && date <= to);

  for (const [index, shift] of sortBy(all, ['start']).entries()) {
    const turn = index + seat * 17;
    const scanAt = (time, metresNorth = 20) =>
      time < now - MINUTE &&
      person.at(time).scan(kiosk, { lat: branch.lat + metresNorth / 111_000, lng: branch.lng });
    if (isOff(shift) || turn % 43 === 40) continue;

    await scanAt(
      shift.start + ARRIVALS[turn % ARRIVALS.length] * MINUTE,
      turn % 61 === 25 ? 640 : 20,
    );
    const forgets = turn % 67 === 8 && shift.end < now - DAY;
    const stays = turn % 53 === 4 ? 95 : DEPARTURES[turn % DEPARTURES.length];
    if (!forgets) await scanAt(shift.end + stays * MINUTE);
  }
}
