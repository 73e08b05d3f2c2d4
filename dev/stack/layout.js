import { join, resolve } from 'node:path';
import { LOOPBACK, portsFrom, PROJECT_ID } from '../addresses.js';

/** The ports, folder and environment of one local stack. Commands run from the project's root. */
export function stackLayout({ name, port, host = LOOPBACK }) {
  const ports = portsFrom(port);
  const folder = resolve('.local', name);
  return {
    host,
    ports,
    folder,
    file: (...names) => join(folder, ...names),
    env: {
      GCLOUD_PROJECT: PROJECT_ID,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
      METADATA_SERVER_DETECTION: 'none',
      TALLYDOOR_FOLDER: folder,
      TALLYDOOR_APP_URL: `http://localhost:${ports.app}`,
    },
  };
}

/** Keeps Expo's commands off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
