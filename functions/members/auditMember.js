import { isEqual, pick } from 'es-toolkit';
import { audit } from '../audit/audit.js';

const FIELDS_BY_KIND = {
  pay_changed: ['pay'],
  role_changed: ['role'],
  employment_changed: ['spells', 'usual_week'],
  email_changed: ['email'],
  device_reset: ['bound_device_id', 'bound_device_name'],
};

export async function auditMember(txn, context, before, member) {
  const { reason } = context.input;
  if (!before) {
    await audit(txn, context, 'member_added', { member, after: pick(member, ['role', 'pay']) });
    return;
  }
  for (const [kind, fields] of Object.entries(FIELDS_BY_KIND)) {
    const changed = fields.filter((field) => !isEqual(before[field], member[field]));
    if (changed.length === 0) continue;
    const [from, to] = [before, member].map((record) => pick(record, changed));
    await audit(txn, context, kind, { member, reason, before: from, after: to });
  }
}
