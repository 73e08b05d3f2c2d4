import { range } from 'es-toolkit';
import { kiosks } from '../core/access.js';
import { readAll, serverDocs } from '../core/documents.js';
import { noInput } from '../domain/inputs/common.js';
import { KIOSK_SILENCE, WINDOW_LENGTH, windowAt, writeKioskCode } from '../domain/kioskCode.js';
import { refuse } from '../domain/refusal.js';
import { recordHeartbeat } from './outages.js';
import { signWindow } from './signature.js';

const WINDOWS_PER_FETCH = KIOSK_SILENCE / WINDOW_LENGTH;

/** Also the kiosk's heartbeat. */
export const getKioskCodes = {
  access: kiosks,
  input: noInput,
  async handle({ db, docs, now, token }) {
    const secretRef = serverDocs(db).kioskSecret(token.kiosk_id);
    const listedRef = docs.kiosks.doc(token.kiosk_id);
    const [company, kiosk, listed] = await readAll(db, docs.company, secretRef, listedRef);
    if (kiosk?.auth_user_id !== token.uid || kiosk.revoked) refuse('kiosk-revoked');
    await recordHeartbeat({ db, docs, now }, listed);

    const codes = range(windowAt(now), windowAt(now) + WINDOWS_PER_FETCH).map((window) => ({
      window,
      text: writeKioskCode({ kioskId: kiosk.id, window, signature: signWindow(kiosk, window) }),
    }));
    return { codes, company: company.name, branch: kiosk.branch.name, timezone: company.timezone };
  },
};
