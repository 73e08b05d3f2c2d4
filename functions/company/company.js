import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { findMembership, tieLogin } from '../accounts/logins.js';
import { audit } from '../audit/audit.js';
import { managers, people } from '../core/access.js';
import { companyDocs } from '../core/documents.js';
import { inTransaction, transact } from '../core/transaction.js';
import { companySettingsInput, newCompanyInput } from '../domain/inputs/company.js';
import { newMember } from '../domain/members.js';
import { refuse } from '../domain/refusal.js';
import { dateAt } from '../domain/time.js';
import { seedLeaveTypes } from '../leave/policy.js';

const DEFAULT_SETTINGS = {
  overtime_multiplier: 1.5,
  weekly_overtime_hours: null,
  review_overtime_minutes: 60,
};

function found(txn, { db, input, now, token }) {
  const { manager_name: name, language, ...settings } = input;
  const claims = { company_id: randomUUID(), member_id: randomUUID() };
  const docs = companyDocs(db, claims.company_id);
  const joined = dateAt(now, settings.timezone);
  const founder = newMember({ name, email: token.email, role: 'manager', language, joined });

  txn.set(docs.company, { ...DEFAULT_SETTINGS, ...settings, locked_months: [], created_at: now });
  seedLeaveTypes(txn, docs, language);
  tieLogin(txn, db, token.uid, claims, { ...founder, id: claims.member_id });
  return claims;
}

export const createCompany = {
  access: people,
  input: newCompanyInput,
  async handle(context) {
    const { auth, db, token } = context;
    if (!token.email_verified) refuse('email-unconfirmed');
    const claims = await transact(context, async (txn) => {
      // One login has one company, so a second call finishes the first.
      const membership = await findMembership(txn, db, token.uid);
      return membership?.member.active ? membership.claims : found(txn, context);
    });
    await auth.setCustomUserClaims(token.uid, claims);
    return claims;
  },
};

async function hasTimeRecords(txn, { sessions, shifts, leaveRequests }) {
  const answers = await Promise.all(
    [sessions, shifts, leaveRequests].map((records) => txn.exists(records)),
  );
  return answers.includes(true);
}

export const saveCompanySettings = {
  access: managers,
  input: companySettingsInput,
  handle: inTransaction(async (txn, context) => {
    const { docs, input } = context;
    const company = await txn.readExisting(docs.company);
    if (input.timezone !== company.timezone && (await hasTimeRecords(txn, docs))) {
      refuse('timezone-fixed', { field: 'timezone' });
    }
    const changed = Object.keys(input).filter((key) => input[key] !== company[key]);
    if (changed.length === 0) return;
    txn.patch(docs.company, input);
    const [before, after] = [company, input].map((settings) => ({
      settings: pick(settings, changed),
    }));
    await audit(txn, context, 'settings_changed', { before, after });
  }),
};
