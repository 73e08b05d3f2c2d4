import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { admit, claimedMembers } from '../core/access.js';
import { serverDocs } from '../core/documents.js';
import { matchInConstantTime } from '../core/secrets.js';
import { inTransaction } from '../core/transaction.js';
import { isEmployedOn } from '../domain/employment.js';
import { scanInput } from '../domain/inputs/kiosks.js';
import { readKioskCode, windowAt } from '../domain/kioskCode.js';
import { PATIENCE } from '../domain/patience.js';
import { withRecord } from '../domain/records.js';
import { refuse } from '../domain/refusal.js';
import { closedSession, newSession, placeOfScan } from '../domain/sessions.js';
import { isOpen } from '../domain/spans.js';
import { DAY, MINUTE } from '../domain/time.js';
import { signWindow } from '../kiosks/signature.js';
import { changeTimesheet, timesheetReads } from '../timesheets/changeTimesheet.js';

const QUIET_TIME = MINUTE;

function checkCode(code, kiosk, { now, token }) {
  if (!kiosk || !matchInConstantTime(code.signature, signWindow(kiosk, code.window))) {
    refuse('code-unknown');
  }
  if (kiosk.company_id !== token.company_id) refuse('code-other-company');
  if (kiosk.revoked) refuse('code-revoked');
  if (code.window > windowAt(now)) refuse('code-early');
  if (code.window < windowAt(now) - 1) refuse('code-expired');
}

function checkDevice({ device_lock, bound_device_id }, deviceId) {
  if (device_lock && ![null, deviceId].includes(bound_device_id)) refuse('device-locked');
}

function bindDevice(txn, { docs, input }, member) {
  if (!member.device_lock || member.bound_device_id !== null) return;
  txn.patch(docs.members.doc(member.id), {
    bound_device_id: input.deviceId,
    bound_device_name: input.deviceName,
  });
}

/** Closes the open session or opens a new one, and gives the answer for the phone. */
async function checkInOrOut(txn, context, { member, branch, target }) {
  const { docs, input, now: time } = context;
  const company = await txn.readExisting(docs.company);
  const place = placeOfScan(input, branch);
  const arrival = { id: randomUUID(), branchId: branch.id, deviceId: input.deviceId, company };

  let sessionId;
  const { sessions, days } = await changeTimesheet(txn, context, target, (records) => {
    const open = records.sessions.find(isOpen);
    const scanned = open
      ? closedSession(open, { time, place, branchId: branch.id, shifts: records.shifts })
      : newSession({ ...arrival, time, place });
    sessionId = scanned.id;
    return withRecord(records, 'sessions', scanned);
  });

  const session = sessions.find(({ id }) => id === sessionId);
  if (isOpen(session) && !isEmployedOn(member, session.date)) refuse('not-employed');
  return {
    action: isOpen(session) ? 'check_in' : 'check_out',
    time,
    branch: branch.name,
    session,
    worked_minutes: days[session.date].worked,
  };
}

/** One read by id and one commit, whatever the size of the company. */
async function scan(txn, context) {
  const { db, docs, input, now, token } = context;
  const code = readKioskCode(input.code);
  const target = { memberId: token.member_id, around: [now - DAY, now] };
  const presenceRef = docs.presence.doc(token.member_id);
  const [member, presence, kiosk] = await txn.read(
    docs.members.doc(token.member_id),
    presenceRef,
    serverDocs(db).kioskSecret(code?.kioskId ?? refuse('code-unknown')),
    ...timesheetReads(context, target),
  );
  admit(member, token);

  const last = JSON.parse(presence?.last_scan ?? null);
  const ignored = last && { action: 'ignored', time: last.answer.time, standing: last.answer };
  if (last?.request_id === input.requestId) return last.answer;
  if (presence?.ignored_requests?.includes(input.requestId)) return ignored;

  checkCode(code, kiosk, context);
  checkDevice(member, input.deviceId);
  if (last && now - last.answer.time < QUIET_TIME) {
    // Written outside the transaction, so that a burst of scans does not fight over the lock.
    const remembered = { ignored_requests: FieldValue.arrayUnion(input.requestId) };
    txn.afterCommit(() => presenceRef.update(remembered));
    return ignored;
  }

  const answer = await checkInOrOut(txn, context, { member, branch: kiosk.branch, target });
  txn.patch(presenceRef, {
    last_scan: JSON.stringify({ request_id: input.requestId, answer }),
    ignored_requests: [],
  });
  bindDevice(txn, context, member);
  return answer;
}

export const recordScan = {
  access: claimedMembers,
  input: scanInput,
  patience: PATIENCE.scan,
  handle: inTransaction(scan),
};
