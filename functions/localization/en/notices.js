const SHIFT = '{{date, day}}, {{start}}–{{end}}';
const DATES = '{{date, day}} to {{to, day}}';

export default {
  shiftAdded: { title: 'New shift', body: SHIFT },
  shiftChanged: { title: 'Shift changed', body: `Now ${SHIFT}` },
  shiftRemoved: { title: 'Shift removed', body: SHIFT },
  shiftsAdded: { title: '{{total}} new shifts', body: DATES },
  shiftsRemoved: { title: '{{total}} shifts removed', body: DATES },
  reminder: { title: 'Your shift starts at {{start}}', body: SHIFT },
  autoClosed: {
    title: 'You did not check out',
    body: 'Your session of {{date, day}} was closed for you. Ask for a correction if it is wrong.',
  },
  absent: {
    title: 'Marked absent',
    body: 'There is no check-in for your shift of {{date, day}}. Ask for a correction if you worked.',
  },
};
