// Every function that the app can call.
export { acceptInvitation, inviteMembers, resendInvitation } from './accounts/invitations.js';
export { resetPassword, sendResetCode } from './accounts/passwordReset.js';
export { deleteMyLogin, endOtherSignIns, exportMyData } from './accounts/privacy.js';
export { confirmSignUp, sendSignUpCode } from './accounts/signUp.js';
export {
  countReaders,
  deleteAnnouncement,
  postAnnouncement,
} from './announcements/announcements.js';
export { downloadAttachment, uploadAttachment } from './attachments/attachments.js';
export { exportSessions } from './attendance/exportSessions.js';
export { getMonthSummary } from './attendance/monthSummary.js';
export { recordScan } from './attendance/recordScan.js';
export { closeBranch, saveBranch } from './company/branches.js';
export { createCompany, saveCompanySettings } from './company/company.js';
export { getServerStatus } from './core/serverStatus.js';
export { acceptSessions } from './corrections/acceptSessions.js';
export { reportForgottenCheckOut } from './corrections/forgottenCheckOut.js';
export {
  cancelCorrection,
  decideCorrection,
  questionDay,
  requestCorrection,
} from './corrections/requests.js';
export { markAttendance, saveSession, voidSession } from './corrections/sessionEdits.js';
export { getKioskCodes } from './kiosks/codes.js';
export { revokeKiosk, saveKiosk } from './kiosks/kiosks.js';
export { issuePairingCode, pairKiosk } from './kiosks/pairing.js';
export { decideLeave, enterLeave, withdrawLeave } from './leave/decisions.js';
export {
  adjustBalance,
  deleteHoliday,
  saveHoliday,
  saveLeaveType,
  setAllowance,
} from './leave/policy.js';
export { cancelLeave, getLeavePlan, requestLeave } from './leave/requests.js';
export { deactivateMember, rehireMember } from './members/leavers.js';
export { resetDevice, saveMember } from './members/members.js';
export { addPayAdjustment, removePayAdjustment } from './payroll/adjustments.js';
export { lockPayroll } from './payroll/lock.js';
export { calculatePayroll, checkPayroll, getPayroll } from './payroll/runs.js';
export { assignShifts, clearShifts, copyWeek } from './shifts/bulkShifts.js';
export { deleteShift, saveShift } from './shifts/singleShift.js';
export { deleteTemplate, saveTemplate } from './shifts/templates.js';
export { importStaff, previewStaffList } from './staffImport/importStaff.js';
export { closeTicket, raiseTicket, replyToTicket } from './tickets/tickets.js';
