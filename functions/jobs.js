// Every scheduled job. Each is `job({ ...adapters, now })`, and safe to run twice or late.
export { sweepAttachments } from './attachments/attachments.js';
export { closeForgottenSessions, refreshBoard } from './attendance/attendanceJobs.js';
export { deactivateLeavers } from './members/leavers.js';
export { followShifts } from './shifts/followShifts.js';
