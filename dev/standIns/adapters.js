import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../addresses.js';
import { movableClock } from './clock.js';
import { folderFiles } from './folderFiles.js';
import { mailbox } from './mailbox.js';
import { pushRelay } from './pushRelay.js';

/** What the server is handed on the emulators. Call it once the stack's environment is set. */
export const localAdapters = once(() => {
  const app = initializeApp({ projectId: PROJECT_ID });
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: movableClock,
    mail: mailbox,
    files: folderFiles,
    push: pushRelay,
    appUrl: () => process.env.TALLYDOOR_APP_URL,
  };
});
