// Builds the sample company on the emulators and saves it, so that the screen tests draw documents
// that the real functions wrote.
import { writeFileSync } from 'node:fs';
import { MANAGER_EMAIL, STAFF_EMAIL } from '../../../dev/sample/logins.js';
import { seedSampleCompany } from '../../../dev/sample/seed.js';
import { screenVisits } from '../../support/screenVisits.js';
import { adapters, contentsOf } from '../../support/server.js';

const NOW = Date.parse('2026-06-10T11:00:00+01:00');

const company = await seedSampleCompany(
  { ...adapters, clock: { now: () => NOW } },
  'Europe/London',
);

async function accountOf(email) {
  const { uid, customClaims } = await adapters.auth.getUserByEmail(email);
  return { uid, email, isConfirmed: true, companyId: company.id, memberId: customClaims.member_id };
}

const { manager, kiosk } = company;
await manager.must('calculatePayroll', { month: '2026-05' });
const documents = await contentsOf(company);
const staff = await accountOf(STAFF_EMAIL);
const visits = screenVisits(documents, staff.memberId).staff;

const replies = { getKioskCodes: await kiosk.must('getKioskCodes') };
for (const [name, input] of Object.entries({
  checkPayroll: { month: '2026-05' },
  downloadAttachment: visits.Attachment,
  getLeavePlan: { member_id: staff.memberId, from: '2026-06-10', to: '2026-06-30' },
  getMonthSummary: { month: '2026-06' },
  getPayroll: { month: '2026-05' },
  issuePairingCode: { id: kiosk.id },
})) {
  replies[name] = await manager.must(name, input);
}

const sample = {
  now: NOW,
  manager: await accountOf(MANAGER_EMAIL),
  staff,
  documents,
  replies,
};
writeFileSync('.local/sample.json', JSON.stringify(sample));
process.exit();
