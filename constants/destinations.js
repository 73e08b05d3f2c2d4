// The screens that menus lead to, with their icons. A phone shows the tabs in its bar and the rest
// as tiles; a desk lists them all down the side.

export const MANAGER_TABS = { Manage: 'grid', Board: 'pulse' };

export const MEMBER_TABS = { Today: 'home', History: 'time', Profile: 'person' };

export const MANAGER_MENUS = {
  planning: { Rota: 'calendar', Templates: 'copy', Holidays: 'flag', LeaveTypes: 'pricetags' },
  inbox: {
    LeaveInbox: 'file-tray',
    Review: 'checkmark-done',
    Support: 'help-buoy',
    Announcements: 'megaphone',
  },
  monthEnd: { Summary: 'bar-chart', Payroll: 'wallet', Export: 'download', Audit: 'receipt' },
  company: { StaffList: 'people', Branches: 'storefront', Kiosks: 'qr-code', Settings: 'settings' },
};

export const MEMBER_MENU = {
  Calendar: 'calendar',
  Leave: 'airplane',
  Stats: 'bar-chart',
  Pay: 'wallet',
  Notices: 'notifications',
  Announcements: 'megaphone',
  Support: 'help-buoy',
  Changes: 'receipt',
};

export const TABS = { ...MANAGER_TABS, ...MEMBER_TABS };

export const DESTINATIONS = Object.assign({}, TABS, MEMBER_MENU, ...Object.values(MANAGER_MENUS));
