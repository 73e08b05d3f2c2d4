import { pick } from 'es-toolkit';
import { KIOSK_SILENCE } from '../domain/kioskCode.js';
import { overlaps } from '../domain/spans.js';
import { MINUTE } from '../domain/time.js';

// People remember a time only roughly.
const LEEWAY = 5 * MINUTE;

const outageUntil = (now, { label, branch_id, last_seen }) =>
  last_seen && now - last_seen > KIOSK_SILENCE
    ? { label, branch_id, start: last_seen, end: now }
    : null;

/** Notes that a kiosk called in, and keeps any long silence before it as an outage. */
export async function recordHeartbeat({ db, docs, now }, kiosk) {
  const batch = db.batch().update(docs.kiosks.doc(kiosk.id), { last_seen: now });
  const outage = outageUntil(now, kiosk);
  if (outage) batch.set(docs.kioskOutages.doc(`${kiosk.id}_${outage.start}`), outage);
  await batch.commit();
}

/** The outages of a branch's kiosks, ended or not, around any of these instants. */
export async function findOutages(txn, { docs, now }, branchId, instants) {
  if (instants.length === 0) return [];
  const spans = instants.map((instant) => ({ start: instant - LEEWAY, end: instant + LEEWAY }));
  const atBranch = (collection) => collection.where('branch_id', '==', branchId);
  const [ended, kiosks] = await Promise.all([
    txn.find(
      atBranch(docs.kioskOutages)
        .where('end', '>', spans[0].start)
        .where('start', '<', spans.at(-1).end),
    ),
    txn.find(atBranch(docs.kiosks).where('revoked', '==', false)),
  ]);
  return [...ended, ...kiosks.map((kiosk) => outageUntil(now, kiosk))]
    .filter((outage) => outage && spans.some((span) => overlaps(span, outage)))
    .map((outage) => pick(outage, ['label', 'start', 'end']));
}
