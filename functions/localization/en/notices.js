const SHIFT = '{{date, day}}, {{start}}–{{end}}';
const DATES = '{{date, day}} to {{to, day}}';

export default {
  shiftAdded: { title: 'New shift', body: SHIFT },
  shiftChanged: { title: 'Shift changed', body: `Now ${SHIFT}` },
  shiftRemoved: { title: 'Shift removed', body: SHIFT },
  shiftsAdded: { title: '{{total}} new shifts', body: DATES },
  shiftsRemoved: { title: '{{total}} shifts removed', body: DATES },
  reminder: { title: 'Your shift starts at {{start}}', body: SHIFT },
  announcement: { title: 'Announcement', body: '{{title}}' },
  leaveRequested: { title: '{{name}} asks for leave', body: 'From {{date, day}}' },
  leaveApproved: { title: 'Leave approved', body: 'Your leave from {{date, day}}' },
  leaveRejected: { title: 'Leave rejected', body: 'Your request for {{date, day}}' },
  leaveWithdrawn: { title: 'Leave withdrawn', body: 'Your leave from {{date, day}}' },
  ticketRaised: { title: '{{name}} raised a ticket', body: '{{subject}}' },
  ticketReply: { title: '{{name}} replied', body: '{{subject}}' },
  ticketClosed: { title: 'Ticket closed', body: '{{subject}}' },
  timeChanged: { title: 'Your time was changed', body: '{{date, day}}, by {{name}}' },
  correctionRequested: { title: '{{name}} asks for a correction', body: '{{date, day}}' },
  correctionApproved: { title: 'Correction approved', body: '{{date, day}}' },
  correctionRejected: { title: 'Correction rejected', body: '{{date, day}}' },
  payAdjusted: { title: 'Your pay was adjusted', body: '{{month, month}}' },
  ownChange: {
    title: '{{name}} changed their own time or pay',
    body: 'The audit trail has the details.',
  },
  autoClosed: {
    title: 'You did not check out',
    body: 'Your session of {{date, day}} was closed for you. Ask for a correction if it is wrong.',
  },
  absent: {
    title: 'Marked absent',
    body: 'There is no check-in for your shift of {{date, day}}. Ask for a correction if you worked.',
  },
};
