const LOOKS = {
  working: { tone: 'success', icon: 'radio-button-on' },
  late: { tone: 'warning', icon: 'alarm' },
  absent: { tone: 'error', icon: 'close-circle' },
  leave: { tone: 'leave', icon: 'airplane' },
  off: { tone: 'neutral' },

  online: { tone: 'success' },
  offline: { tone: 'warning' },
  unpaired: { tone: 'info' },
  revoked: { tone: 'error' },

  pending: { tone: 'warning', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark' },
  rejected: { tone: 'error', icon: 'close' },
  cancelled: { tone: 'neutral' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },

  open: { tone: 'warning' },
  answered: { tone: 'info' },
  closed: { tone: 'neutral' },

  estimate: { tone: 'warning', icon: 'hourglass' },
  draft: { tone: 'info', icon: 'create' },
  locked: { tone: 'success', icon: 'lock-closed' },
};

export const BOARD_STATUSES = ['working', 'late', 'absent', 'leave', 'off'];

export const statusPill = (t, status) => ({
  label: t(`common.statuses.${status}`),
  ...LOOKS[status],
});

export const requestPill = (t, request) =>
  statusPill(t, request.withdrawn ? 'withdrawn' : request.status);

const PLAN_ICONS = { morning: 'sunny', evening: 'partly-sunny', night: 'moon', leave: 'airplane' };

/** The colour of a type of shift, or of leave, with the icon for those who cannot tell them apart. */
export const planLook = (type) => ({ tone: type, icon: PLAN_ICONS[type] });
