const outsidePill = (metres, { t, format }) =>
  metres !== null && {
    tone: 'warning',
    icon: 'location',
    label: t('history.outside', { metres: format.number(metres) }),
  };

export const latePill = (minutes, { t, format }) =>
  minutes > 0 && {
    tone: 'warning',
    icon: 'alarm',
    label: t('history.late', { length: format.duration(minutes) }),
  };

export const overtimePill = (minutes, { t, format }) =>
  minutes > 0 && {
    tone: 'info',
    icon: 'trending-up',
    label: t('history.overtime', { length: format.duration(minutes) }),
  };

export const absencePill = (count, { t }) =>
  count > 0 && { tone: 'error', icon: 'close-circle', label: t('stats.absentCount', { count }) };

export const checkInPills = (session, words) => [
  latePill(session.late_minutes, words),
  outsidePill(session.in_outside_m, words),
  session.corrected && { icon: 'create', label: words.t('history.corrected') },
];

export const checkOutPills = (session, words) => [
  overtimePill(session.overtime_minutes, words),
  outsidePill(session.out_outside_m, words),
  session.auto_closed && { tone: 'error', icon: 'timer', label: words.t('history.autoClosed') },
  session.doubtful_check_out && {
    tone: 'warning',
    icon: 'help-circle',
    label: words.t('history.doubtful'),
  },
];
