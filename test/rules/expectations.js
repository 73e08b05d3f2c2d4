// Who may get, list, list the owner's, create, update and delete. An operation left out is nobody's.

const MEMBERS = ['owner', 'colleague', 'demoted', 'manager'];
const OWNER_AND_MANAGER = ['owner', 'manager'];
const MANAGER = ['manager'];

const readBy = (callers) => ({ get: callers, list: callers, listOwn: callers });
const ownedById = { ...readBy(MANAGER), get: OWNER_AND_MANAGER, id: ({ owner }) => owner.id };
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
  branches: readBy(MEMBERS),
  kiosks: { ...readBy(MANAGER), id: ({ company }) => company.kiosk.id },
  members: { ...ownedById, update: ['owner'], change: { language: 'tr', push_token: 'abc' } },
  presence: ownedById,
  sessions: ownedByField,
  shifts: ownedByField,
  timesheets: { ...ownedById, id: ({ owner }) => `${owner.id}_2026-06` },
};
