import { withTimeout } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { DAY, SECOND } from '../domain/time.js';
import { describeNotice } from '../localization/translate.js';

const KEPT_FOR = 90 * DAY;
const LONGEST_PUSH = 3 * SECOND;

/** Push may fail or hang without harm, since the app reads the same news from the database. */
export async function tryToPush({ push }, member, notice) {
  if (!member.push_token) return;
  const { title, body } = describeNotice(notice, member.language);
  const send = async () => push.send(member.id, title, body, { token: member.push_token, notice });
  await withTimeout(send, LONGEST_PUSH).catch((error) => warn('Could not push', error.message));
}

/** Writes a notice in the commit of its cause, and pushes it afterwards. */
export function notify(txn, context, member, kind, values) {
  if (!member.active) return;
  const { docs, now } = context;
  txn.set(docs.notices.doc(), {
    member_id: member.id,
    kind,
    values,
    // A daily reminder would keep the badge lit for ever.
    read: kind === 'reminder',
    created_at: now,
    purge_at: new Date(now + KEPT_FOR),
  });
  txn.afterCommit(() => tryToPush(context, member, { kind, values }));
}
