// Who may get, list, list the owner's, create, update and delete. An operation left out is nobody's.

const MEMBERS = ['owner', 'colleague', 'demoted', 'manager'];
const OWNER_AND_MANAGER = ['owner', 'manager'];
const OWNER = ['owner'];
const MANAGER = ['manager'];

const readBy = (callers) => ({ get: callers, list: callers, listOwn: callers });
const ownId = { id: ({ owner }) => owner.id };
const ownedById = { ...readBy(MANAGER), ...ownId, get: OWNER_AND_MANAGER };
const ownedByMonth = { ...ownedById, id: ({ owner }) => `${owner.id}_2026-06` };
const ownedByField = { ...readBy(OWNER_AND_MANAGER), list: MANAGER };
const serverOnly = {};

export const TOP_LEVEL_RULES = {
  companies: { id: ({ company }) => company.id, get: MEMBERS },
  kioskSecrets: serverOnly,
  logins: { id: ({ owner }) => owner.token.uid },
  mailedCodes: serverOnly,
  pairingCodes: serverOnly,
  pairingGuesses: serverOnly,
};

export const COMPANY_RULES = {
  announcements: { ...readBy(MANAGER), get: MEMBERS, fields: { audience: '*' } },
  attachments: serverOnly,
  audit: ownedByField,
  board: readBy(MANAGER),
  branches: readBy(MEMBERS),
  corrections: ownedByField,
  directory: readBy(MANAGER),
  holidays: readBy(MEMBERS),
  kioskOutages: serverOnly,
  kiosks: { ...readBy(MANAGER), id: ({ company }) => company.kiosk.id },
  leaveLedgers: ownedById,
  leaveRequests: { ...ownedByField, change: { status: 'approved' } },
  leaveTypes: readBy(MEMBERS),
  members: { ...ownedById, update: OWNER, change: { language: 'tr', push_token: 'abc' } },
  notices: { get: OWNER, listOwn: OWNER, update: OWNER, change: { read: true } },
  payAdjustments: ownedByField,
  payrollRows: ownedByMonth,
  payrollRuns: readBy(MANAGER),
  presence: ownedById,
  readMarkers: {
    ...ownId,
    get: OWNER,
    update: OWNER,
    only: { announcements: [] },
    change: { announcements: ['a'] },
  },
  receipts: serverOnly,
  reviews: readBy(MANAGER),
  sessions: ownedByField,
  shifts: ownedByField,
  templates: readBy(MANAGER),
  ticketMessages: ownedByField,
  tickets: ownedByField,
  timesheets: ownedByMonth,
};
