// Short ways to do what many tests need, all through the real functions.
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@tallydoor/functions/domain/time.js';
import { keyBy } from 'es-toolkit';
import { execaNode } from 'execa';
import { local, recordsOf } from './server.js';

export const newId = () => randomUUID();

/** Sends a new record, and gives its id. */
export async function send(person, callable, fields) {
  const id = newId();
  await person.must(callable, { id, ...fields });
  return id;
}

/** `when` is like '2026-06-10 09:00-17:00'. */
export function shiftForm(person, when, extras) {
  const [date, start, end] = when.split(/ |-(?=\d\d:)/);
  return {
    request_id: newId(),
    member_id: person.id,
    type: 'morning',
    date,
    start,
    end,
    ...extras,
  };
}

const LONG_BEFORE = local('2026-01-01 09:00');

export async function addShift({ manager }, person, when, extras) {
  const form = shiftForm(person, when, extras);
  await manager.at(LONG_BEFORE).must('saveShift', form);
  return `${person.id}_${local(`${form.date} ${form.start}`) / MINUTE}`;
}

/** Scans at each time, and gives the session of the last scan. */
export async function scanAt({ kiosk }, person, ...times) {
  let reply;
  for (const time of times) {
    reply = await person.at(local(time)).scan(kiosk);
    if (!reply.session) throw new Error(`The scan at ${time} gave ${JSON.stringify(reply)}`);
  }
  return reply.session;
}

export function sessionForm({ branch }, person, from, to, extras) {
  const [[in_date, in_time], [out_date, out_time]] = [from, to].map((time) => time.split(' '));
  const times = { in_date, in_time, out_date, out_time };
  return {
    id: newId(),
    member_id: person.id,
    branch_id: branch.id,
    reason: 'Phone was dead',
    ...times,
    ...extras,
  };
}

export const dayLeave = (from, to = from, extras) => ({
  id: newId(),
  type_id: 'annual',
  unit: 'day',
  from,
  to,
  ...extras,
});

export const hourLeave = (date, start, end, extras) => ({
  id: newId(),
  type_id: 'annual',
  unit: 'hour',
  date,
  start,
  end,
  ...extras,
});

export const grantLeave = ({ manager }, person, leave) =>
  manager.must('enterLeave', { ...leave, member_id: person.id });

export const uploadForm = (bytes, name = 'report.pdf') => ({
  id: newId(),
  name,
  data: bytes.toString('base64'),
});

export const noticesOf = async ({ docs }, person) =>
  (await recordsOf(docs.notices, person)).map(({ kind }) => kind).sort();

export async function payrollOf({ manager }, month, time = local('2027-03-01 12:00')) {
  await manager.at(time).must('calculatePayroll', { month });
  return keyBy((await manager.must('getPayroll', { month })).rows, ({ id }) => id);
}

/** Makes a call in a process of its own, which is killed once so many `commits` have landed. */
export async function callAndKill({ token }, name, input, { time, commits }) {
  const ipcInput = { token, time, name, input, commits };
  const { signal, stderr } = await execaNode({
    ipcInput,
    reject: false,
  })`test/support/killedFunction.js`;
  if (signal !== 'SIGKILL') throw new Error(`${name} ended before it was killed. ${stderr}`);
}
