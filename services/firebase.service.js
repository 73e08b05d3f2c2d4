import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { signInStore } from './signInStore.service';

export function connectFirebase({ region, ...options }) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: signInStore }),
    db: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl: `https://${region}-${options.projectId}.cloudfunctions.net`,
  };
}
