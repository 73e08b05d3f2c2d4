import { createHash } from 'node:crypto';
import { timesheetId } from '../domain/timesheetFormat.js';

const COMPANY_COLLECTIONS = [
  'announcements',
  'attachments',
  'audit',
  'board',
  'branches',
  'corrections',
  'directory',
  'holidays',
  'kioskOutages',
  'kiosks',
  'leaveLedgers',
  'leaveRequests',
  'leaveTypes',
  'members',
  'notices',
  'payAdjustments',
  'payrollRows',
  'payrollRuns',
  'presence',
  'readMarkers',
  'receipts',
  'reviews',
  'sessions',
  'shifts',
  'templates',
  'ticketMessages',
  'tickets',
  'timesheets',
];

/** A company's data lives under its own document, so another company's id finds nothing. */
export function companyDocs(db, companyId) {
  const company = db.collection('companies').doc(companyId);
  const collections = COMPANY_COLLECTIONS.map((name) => [name, company.collection(name)]);
  return { company, ...Object.fromEntries(collections) };
}

export const timesheetRef = (docs, memberId, month) =>
  docs.timesheets.doc(timesheetId(memberId, month));

export const digest = (text) => createHash('sha256').update(text).digest('hex');

/** What only the server reads. */
export const serverDocs = (db) => ({
  login: (uid) => db.collection('logins').doc(uid),
  mailedCodes: (email) => db.collection('mailedCodes').doc(digest(email)),
  kioskSecret: (kioskId) => db.collection('kioskSecrets').doc(kioskId),
  pairingCode: (code) => db.collection('pairingCodes').doc(digest(code)),
  pairingGuesses: (address) => db.collection('pairingGuesses').doc(digest(address)),
});

export const recordOf = (snapshot) =>
  snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;

export const readAll = async (source, ...refs) => (await source.getAll(...refs)).map(recordOf);

export const findAll = async (query) => (await query.get()).docs.map(recordOf);

export const countOf = async (query) => (await query.count().get()).data().count;
