// Every function that the app can call.
export { acceptInvitation, resendInvitation } from './accounts/invitations.js';
export { resetPassword, sendResetCode } from './accounts/passwordReset.js';
export { confirmSignUp, sendSignUpCode } from './accounts/signUp.js';
export { recordScan } from './attendance/recordScan.js';
export { closeBranch, saveBranch } from './company/branches.js';
export { createCompany, saveCompanySettings } from './company/company.js';
export { getServerStatus } from './core/serverStatus.js';
export { getKioskCodes } from './kiosks/codes.js';
export { revokeKiosk, saveKiosk } from './kiosks/kiosks.js';
export { issuePairingCode, pairKiosk } from './kiosks/pairing.js';
export { deactivateMember, rehireMember } from './members/leavers.js';
export { resetDevice, saveMember } from './members/members.js';
export { getMonthSummary } from './attendance/monthSummary.js';
export { assignShifts, clearShifts, copyWeek } from './shifts/bulkShifts.js';
export { deleteShift, saveShift } from './shifts/singleShift.js';
export { deleteTemplate, saveTemplate } from './shifts/templates.js';
