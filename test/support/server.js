import { readAll, recordOf } from '@tallydoor/functions/core/documents.js';
import { timesheetId, unpackTimesheet } from '@tallydoor/functions/domain/timesheetFormat.js';
import { createServer } from '@tallydoor/functions/server.js';
import { LOOPBACK, PROJECT_ID, REGION } from '../../dev/addresses.js';
import { actor, foundCompany } from '../../dev/sample/actors.js';
import { PASSWORD } from '../../dev/sample/logins.js';
import { askEmulator } from '../../dev/stack/emulators.js';
import { localAdapters } from '../../dev/standIns/adapters.js';
import { layout } from './layout.js';

export const adapters = localAdapters();

export const stranger = (details) => actor(adapters, undefined, details);

export const newCompany = (options) => foundCompany(adapters, options);

export const emptyDatabase = () =>
  Promise.all([
    askEmulator(layout.ports.firestore, '/databases/(default)/documents', { method: 'DELETE' }),
    askEmulator(layout.ports.auth, '/accounts', { method: 'DELETE' }),
  ]);

/** A time in Istanbul, where test companies are unless they say otherwise. */
export const local = (text) => Date.parse(`${text.replace(' ', 'T')}+03:00`);

export const read = async (ref) => (await readAll(adapters.db, ref))[0];

export const readTimesheet = async (company, person, month) =>
  unpackTimesheet(await read(company.docs.timesheets.doc(timesheetId(person.id, month))));

export const recordsOf = async (collection, person) =>
  (await collection.where('member_id', '==', person.id).get()).docs.map(recordOf);

export const runJob = (name, time, others) =>
  createServer({ ...adapters, clock: { now: () => time }, ...others }).jobs[name]();

/** Everything that a company has stored, to show that a call changed none of it. */
export async function contentsOf({ docs }) {
  const collections = await docs.company.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const all = [await docs.company.get(), ...snapshots.flatMap((snapshot) => snapshot.docs)];
  return Object.fromEntries(all.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

async function post(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in as the app would. Gives undefined when Auth refuses. */
export async function idTokenFor(email, password = PASSWORD) {
  const api = `http://${LOOPBACK}:${layout.ports.auth}/identitytoolkit.googleapis.com/v1`;
  const body = { email, password, returnSecureToken: true };
  return (await post(`${api}/accounts:signInWithPassword?key=any`, body)).idToken;
}

export async function callOverHttp(name, data, idToken) {
  const url = `http://${LOOPBACK}:${layout.ports.functions}/${PROJECT_ID}/${REGION}/api-${name}`;
  const reply = await post(url, { data }, idToken && { authorization: `Bearer ${idToken}` });
  if (reply.error) throw new Error(`${name} failed: ${reply.error.status}`);
  return reply.result;
}
