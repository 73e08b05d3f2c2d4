// Builds the sample company on the emulators and saves it, so that the screen tests draw documents
// that the real functions wrote.
import { writeFileSync } from 'node:fs';
import { MANAGER_EMAIL, STAFF_EMAIL } from '../../../dev/sample/logins.js';
import { seedSampleCompany } from '../../../dev/sample/seed.js';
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

const sample = {
  now: NOW,
  manager: await accountOf(MANAGER_EMAIL),
  staff: await accountOf(STAFF_EMAIL),
  kioskCodes: await company.kiosk.at(NOW).must('getKioskCodes'),
  documents: await contentsOf(company),
};
writeFileSync('.local/sample.json', JSON.stringify(sample));
process.exit();
