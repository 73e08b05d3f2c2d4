import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { layout } from '../support/layout.js';

setLogLevel('silent');
const firestore = { rules: readFileSync('firestore.rules', 'utf8') };
const environment = await initializeTestEnvironment({
  projectId: layout.env.GCLOUD_PROJECT,
  firestore,
});

afterAll(() => environment.cleanup());

export const databaseOf = ({ token }) => {
  const { uid, ...claims } = token ?? {};
  const context = uid
    ? environment.authenticatedContext(uid, claims)
    : environment.unauthenticatedContext();
  return context.firestore();
};

export const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
