const LOOKS = {
  working: { tone: 'success', icon: 'radio-button-on' },
  off: { tone: 'neutral' },
  online: { tone: 'success' },
  offline: { tone: 'warning' },
  unpaired: { tone: 'info' },
  revoked: { tone: 'error' },
};

export const statusPill = (t, status) => ({
  label: t(`common.statuses.${status}`),
  ...LOOKS[status],
});
