import { sortBy } from 'es-toolkit';
import { refuse } from './refusal.js';

export const currentSpell = (member) => member.spells.at(-1);

export const isEmployedDuring = (member, from, to) =>
  member.spells.some(({ joined, left }) => joined <= to && (left === null || from <= left));

export const isEmployedOn = (member, date) => isEmployedDuring(member, date, date);

/** The first pay also covers earlier dates, so that moving a joining date leaves none unpaid. */
export const payOn = (member, date) =>
  member.pay.findLast(({ from }) => from <= date) ?? member.pay[0];

export const inDateOrder = (pay) => sortBy(pay, ['from']);

/** Adds a spell after the earlier ones. */
export function followedBy(earlierSpells, spell) {
  const left = earlierSpells.at(-1)?.left;
  if (left && spell.joined <= left) refuse('joined-before-leaving', { field: 'joined' });
  return [...earlierSpells, spell];
}
