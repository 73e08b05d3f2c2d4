import * as callables from '@tallydoor/functions/callables.js';
import { everyKindOfCaller } from '../support/callers.js';
import { contentsOf, emptyDatabase } from '../support/server.js';
import { dayLeave, scanAt, send, sessionForm, shiftForm } from '../support/steps.js';

const MANAGERS = ['manager', 'otherManager'];
const MEMBERS = ['owner', 'colleague', 'demoted', ...MANAGERS];
const PEOPLE = ['newcomer', 'deactivated', ...MEMBERS];
const ANYONE = ['signedOut', 'kiosk', ...PEOPLE];

const WHO_MAY_CALL = {
  acceptInvitation: ANYONE,
  acceptSessions: MANAGERS,
  addPayAdjustment: MANAGERS,
  adjustBalance: MANAGERS,
  assignShifts: MANAGERS,
  calculatePayroll: MANAGERS,
  cancelCorrection: MEMBERS,
  cancelLeave: MEMBERS,
  checkPayroll: MANAGERS,
  clearShifts: MANAGERS,
  closeBranch: MANAGERS,
  closeTicket: MANAGERS,
  confirmSignUp: PEOPLE,
  copyWeek: MANAGERS,
  countReaders: MANAGERS,
  createCompany: PEOPLE,
  deactivateMember: MANAGERS,
  decideCorrection: MANAGERS,
  decideLeave: MANAGERS,
  deleteAnnouncement: MANAGERS,
  deleteHoliday: MANAGERS,
  deleteMyLogin: PEOPLE,
  deleteShift: MANAGERS,
  deleteTemplate: MANAGERS,
  downloadAttachment: MEMBERS,
  endOtherSignIns: MEMBERS,
  enterLeave: MANAGERS,
  exportMyData: MEMBERS,
  exportSessions: MANAGERS,
  getKioskCodes: ['kiosk'],
  getLeavePlan: MEMBERS,
  getMonthSummary: MANAGERS,
  getPayroll: MANAGERS,
  getServerStatus: ANYONE,
  importStaff: MANAGERS,
  inviteMembers: MANAGERS,
  issuePairingCode: MANAGERS,
  lockPayroll: MANAGERS,
  markAttendance: MANAGERS,
  pairKiosk: ANYONE,
  postAnnouncement: MANAGERS,
  previewStaffList: MANAGERS,
  questionDay: MEMBERS,
  raiseTicket: MEMBERS,
  recordScan: MEMBERS,
  rehireMember: MANAGERS,
  removePayAdjustment: MANAGERS,
  replyToTicket: MEMBERS,
  reportForgottenCheckOut: MEMBERS,
  requestCorrection: MEMBERS,
  requestLeave: MEMBERS,
  resendInvitation: MANAGERS,
  resetDevice: MANAGERS,
  resetPassword: ANYONE,
  revokeKiosk: MANAGERS,
  saveBranch: MANAGERS,
  saveCompanySettings: MANAGERS,
  saveHoliday: MANAGERS,
  saveKiosk: MANAGERS,
  saveLeaveType: MANAGERS,
  saveMember: MANAGERS,
  saveSession: MANAGERS,
  saveShift: MANAGERS,
  saveTemplate: MANAGERS,
  sendResetCode: ANYONE,
  sendSignUpCode: PEOPLE,
  setAllowance: MANAGERS,
  uploadAttachment: MEMBERS,
  voidSession: MANAGERS,
  withdrawLeave: MANAGERS,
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
  const { owner } = callers;
  const leave = dayLeave('2026-06-10');
  await owner.must('requestLeave', leave);
  const ticket = await send(owner, 'raiseTicket', { subject: 'Help', body: 'Please' });
  const session = await scanAt(company, owner, '2026-06-09 09:00');
  const attempts = {
    acceptSessions: { ids: [session.id] },
    addPayAdjustment: { id: 'a', member_id: owner.id, month: '2026-06', amount: 1, reason: 'Gift' },
    clearShifts: { request_id: 'r', member_ids: [owner.id], from: '2026-06-01', to: '2026-06-30' },
    closeTicket: { id: ticket },
    decideLeave: { id: leave.id, decision: 'approved' },
    saveSession: sessionForm(other, owner, '2026-06-09 09:00', '2026-06-09 10:00', {
      id: session.id,
    }),
    saveShift: shiftForm(owner, '2026-06-10 09:00-17:00'),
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
