import { isEqual, isNotNil, pick, pickBy } from 'es-toolkit';
import { currentSpell, followedBy, inDateOrder, payOn } from '../employment.js';
import { newMember } from '../members.js';
import { refuse } from '../refusal.js';

const given = (row, ...fields) => pickBy(pick(row, fields), isNotNil);

/** Other products write a salary of 0 for none. */
function withRates(pay, row) {
  const rates = { ...pay, ...given(row, 'hourly_rate', 'base_salary') };
  return { ...rates, base_salary: rates.base_salary || null };
}

export const changesPay = (member, row, date) =>
  !isEqual(withRates(payOn(member, date), row), payOn(member, date));

/** The new pay replaces all from its date until today, and leaves changes planned for later. */
function payAfter(member, row, { today, payFrom }) {
  const [until] = [today, payFrom ?? today, member.pay[0].from].sort().reverse();
  if (!changesPay(member, row, until)) return member.pay;
  const from = payFrom ?? refuse('pay-date-needed');
  const kept = member.pay.filter((pay) => pay.from < from || pay.from > until);
  return inDateOrder([...kept, { ...withRates(payOn(member, until), row), from }]);
}

/** A member as a list's row makes or changes them. */
export function applyRow(known, row, { today, payFrom, language }) {
  const member = known ?? newMember({ email: row.email, joined: row.joined ?? today, language });
  const minutes =
    row.day_hours === null ? member.usual_week.minutes : Math.round(row.day_hours * 60);
  const spell = { ...currentSpell(member), ...given(row, 'joined') };
  if (spell.left && spell.left < spell.joined) refuse('left-before-joining');
  return {
    ...member,
    ...given(row, 'name', 'role', 'branch_id'),
    usual_week: { weekdays: row.weekdays ?? member.usual_week.weekdays, minutes },
    spells: followedBy(member.spells.slice(0, -1), spell),
    pay: known ? payAfter(member, row, { today, payFrom }) : [withRates(member.pay[0], row)],
  };
}
