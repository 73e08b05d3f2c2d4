// Where the local stack listens. Every port follows from the app's, so stacks can run side by side.
export const PROJECT_ID = 'demo-tallydoor';
export const REGION = 'us-central1';
export const LOOPBACK = '127.0.0.1';

const SERVICES = [
  'app',
  'mailbox',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
];

export const portsFrom = (appPort) =>
  Object.fromEntries(SERVICES.map((service, index) => [service, Number(appPort) + index]));
