// The dev entry of the app: the real app, pointed at the emulators and handed the stand-ins.
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { App } from '../App';
import { createBackend } from '../services/backend.service';
import { connectFirebase } from '../services/firebase.service';
import { PROJECT_ID, REGION } from './addresses';
import { Baselines } from './app/Baselines';
import { createLocalPush } from './app/localPush';
import { offerSampleCamera } from './app/sampleCamera';
import { host, ports, startOption } from './app/stackAddress';

const firebase = connectFirebase({ projectId: PROJECT_ID, apiKey: 'any', region: REGION });
connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.db, host, ports.firestore);
const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`;

offerSampleCamera();

const adapters = { backend: createBackend({ ...firebase, functionsUrl }), push: createLocalPush() };

const baseline = startOption('baseline');

registerRootComponent(() =>
  baseline ? (
    <Baselines backend={adapters.backend} document={baseline} />
  ) : (
    <App adapters={adapters} />
  ),
);
