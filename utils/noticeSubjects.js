import { pick } from 'es-toolkit';

// By the start of a notice's kind: its icon, and the screen and param that show its subject.
const SUBJECTS = {
  shift: ['calendar', 'Calendar', 'date'],
  reminder: ['alarm', 'Calendar', 'date'],
  absent: ['close-circle', 'Day', 'date'],
  autoClosed: ['timer', 'Day', 'date'],
  timeChanged: ['create', 'Day', 'date'],
  correction: ['create', 'CorrectionDetail', 'id'],
  leave: ['airplane', 'LeaveDetail', 'id'],
  announcement: ['megaphone', 'Announcement', 'id'],
  ticket: ['help-buoy', 'Ticket', 'id'],
  payAdjusted: ['wallet', 'Pay', 'month'],
  ownChange: ['receipt', 'MemberChanges', 'member'],
};

export function subjectOf({ kind, values }) {
  const start = Object.keys(SUBJECTS).find((candidate) => kind.startsWith(candidate));
  const [icon, screen, param] = SUBJECTS[start] ?? ['notifications', 'Notices'];
  return { icon, link: [screen, pick(values, [param])] };
}
