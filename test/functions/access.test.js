import * as callables from '@tallydoor/functions/callables.js';
import { everyKindOfCaller } from '../support/callers.js';
import { contentsOf, emptyDatabase } from '../support/server.js';

const MANAGERS = ['manager', 'otherManager'];
const MEMBERS = ['owner', 'colleague', 'demoted', ...MANAGERS];
const PEOPLE = ['newcomer', 'deactivated', ...MEMBERS];
const ANYONE = ['signedOut', 'kiosk', ...PEOPLE];

const WHO_MAY_CALL = {
  acceptInvitation: ANYONE,
  closeBranch: MANAGERS,
  confirmSignUp: PEOPLE,
  createCompany: PEOPLE,
  deactivateMember: MANAGERS,
  getKioskCodes: ['kiosk'],
  getServerStatus: ANYONE,
  issuePairingCode: MANAGERS,
  pairKiosk: ANYONE,
  recordScan: MEMBERS,
  rehireMember: MANAGERS,
  resendInvitation: MANAGERS,
  resetDevice: MANAGERS,
  resetPassword: ANYONE,
  revokeKiosk: MANAGERS,
  saveBranch: MANAGERS,
  saveCompanySettings: MANAGERS,
  saveKiosk: MANAGERS,
  saveMember: MANAGERS,
  sendResetCode: ANYONE,
  sendSignUpCode: PEOPLE,
};

// The caller is checked before the input, except in a scan, which reads both at once.
const SCAN = { code: `v1.nobody.1.${'A'.repeat(22)}`, requestId: 'r', deviceId: 'd' };

let company, other, callers;

beforeAll(async () => {
  await emptyDatabase();
  ({ company, other, callers } = await everyKindOfCaller());
});

test('the table names every callable', () => {
  expect(Object.keys(WHO_MAY_CALL).sort()).toEqual(Object.keys(callables).sort());
});

test.each(Object.entries(WHO_MAY_CALL))('%s lets in only %j', async (name, allowed) => {
  const admitted = [];
  for (const [kind, caller] of Object.entries(callers)) {
    const { error } = await caller.call(name, name === 'recordScan' ? SCAN : {});
    if (!['signed-out', 'no-access'].includes(error)) admitted.push(kind);
  }
  expect(admitted.sort()).toEqual([...allowed].sort());
});

test("another company's manager reaches nothing by its ids", async () => {
  const member = { id: callers.owner.id };
  const kiosk = { id: company.kiosk.id };
  const attempts = {
    closeBranch: { id: company.branch.id },
    deactivateMember: { ...member, left: '2026-06-01' },
    issuePairingCode: kiosk,
    rehireMember: { ...member, joined: '2026-06-01' },
    resendInvitation: member,
    resetDevice: member,
    revokeKiosk: kiosk,
    saveKiosk: { ...kiosk, label: 'Mine now', branch_id: other.branch.id },
    saveMember: callers.owner.form,
  };
  const before = await contentsOf(company);

  for (const [name, input] of Object.entries(attempts)) {
    const { error } = await other.manager.call(name, input);
    expect(`${name}: ${error}`).toMatch(/: (not-found|branch-unknown)$/);
  }
  expect(await contentsOf(company)).toEqual(before);
});
