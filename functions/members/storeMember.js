import { plusDays } from '../domain/calendar.js';
import { currentSpell } from '../domain/employment.js';
import { isLastingManager } from '../domain/members.js';
import { withRecord } from '../domain/records.js';
import { refuse } from '../domain/refusal.js';
import { closedSession } from '../domain/sessions.js';
import { isOpen } from '../domain/spans.js';
import { instantAt } from '../domain/time.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';
import { auditMember } from './auditMember.js';
import { writeMember } from './writeMember.js';

async function keepOneManager(txn, docs, before, after) {
  if (!before || !isLastingManager(before) || isLastingManager(after)) return;
  const managers = await txn.find(docs.members.where('role', '==', 'manager'));
  if (!managers.some((other) => other.id !== before.id && isLastingManager(other))) {
    refuse('last-manager');
  }
}

/**
 * Removes a leaver's shifts after their last date, and deactivates them once that date and its
 * work are over. Someone deactivated sooner than that is checked out.
 */
async function seeOff(txn, context, member) {
  const { docs, now } = context;
  const { left } = currentSpell(member);
  const { timezone } = await txn.readExisting(docs.company);
  const leavesAt = instantAt(plusDays(left, 1), '00:00', timezone);
  const later = await txn.find(
    docs.shifts.where('member_id', '==', member.id).where('date', '>', left),
  );

  const around = [now, ...later.map((shift) => shift.start)];
  const kept = await changeTimesheet(txn, context, { memberId: member.id, around }, (records) => {
    const remaining = { ...records, shifts: records.shifts.filter((shift) => shift.date <= left) };
    const open = records.sessions.find(isOpen);
    if (member.active || !open) return remaining;
    return withRecord(remaining, 'sessions', closedSession(open, { ...records, time: now }));
  });

  const isAtWork = kept.sessions.some(isOpen) || kept.shifts.some((shift) => shift.end > now);
  return member.active && (now < leavesAt || isAtWork)
    ? { leaves_at: leavesAt }
    : { leaves_at: null, active: false, push_token: null };
}

/** The one way that a member's role, employment or login changes. */
export async function storeMember(txn, context, before, after) {
  await keepOneManager(txn, context.docs, before, after);
  const leaving = currentSpell(after).left
    ? await seeOff(txn, context, after)
    : { leaves_at: null };
  const member = { ...after, ...leaving };
  writeMember(txn, context.docs, member);
  if (context.caller) await auditMember(txn, context, before, member);
  return member;
}
