// The screens that menus lead to, with their icons. A phone shows the tabs in its bar and the rest
// as tiles; a manager's desk lists them all down the side.

export const MANAGER_TABS = { Manage: 'grid', Board: 'pulse' };

export const MEMBER_TABS = { Today: 'home', History: 'time', Profile: 'person' };

export const MANAGER_MENUS = {
  company: { StaffList: 'people', Branches: 'storefront', Kiosks: 'qr-code', Settings: 'settings' },
};

export const MEMBER_MENU = {};

export const TABS = { ...MANAGER_TABS, ...MEMBER_TABS };

export const DESTINATIONS = Object.assign({}, TABS, MEMBER_MENU, ...Object.values(MANAGER_MENUS));
