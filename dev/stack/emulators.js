import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, relative, resolve } from 'node:path';
import { LOOPBACK, PROJECT_ID } from '../addresses.js';
import { checkPrerequisites } from './prerequisites.js';
import { startProgram } from './programs.js';

async function writeJson(path, value) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, JSON.stringify(value));
}

/** The CLI takes ports only from a file, so each stack gets its own copy of the dev config. */
async function configFor({ folder, host, ports }, functionsSource) {
  const { firestore, functions, emulators } = JSON.parse(await readFile('firebase.dev.json'));
  const internal = ['hub', 'logging', 'eventarc', 'tasks'];
  return {
    firestore: { rules: resolve(firestore.rules) },
    functions: { ...functions, source: relative(folder, functionsSource ?? functions.source) },
    emulators: {
      ...emulators,
      ...Object.fromEntries(internal.map((name) => [name, { host: LOOPBACK, port: ports[name] }])),
      auth: { host, port: ports.auth },
      functions: { host, port: ports.functions },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
    },
  };
}

/** Calls an emulator's own administration API. */
export async function askEmulator(port, path, { method = 'GET', body } = {}) {
  const response = await fetch(
    `http://${LOOPBACK}:${port}/emulator/v1/projects/${PROJECT_ID}${path}`,
    {
      method,
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    },
  );
  if (!response.ok) throw new Error(`The emulator answered ${response.status} to ${path}`);
  return response.json();
}

/** Starts Auth, Firestore and the dev functions. With `keepData`, their data outlives them. */
export async function startEmulators(run, layout, { keepData, functionsSource } = {}) {
  Object.assign(process.env, layout.env);
  // These keep the CLI from calling out, and from using the developer's own Firebase login.
  const env = {
    XDG_CONFIG_HOME: layout.folder,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    VSCODE_WEBHOOK_PORT: String(layout.ports.hub),
  };
  const preferences = { usage: false, motd: { fetched: Date.now() } };
  await writeJson(layout.file('configstore', 'firebase-tools.json'), preferences);
  await checkPrerequisites(layout, env);
  await writeJson(layout.file('firebase.json'), await configFor(layout, functionsSource));
  await mkdir(layout.file('data'), { recursive: true });

  await startProgram(run, {
    name: 'The emulators',
    command: [
      ...['firebase', 'emulators:start', '--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID],
      ...(keepData ? ['--import', 'data', '--export-on-exit'] : []),
    ],
    cwd: layout.folder,
    env,
    readyText: 'All emulators ready',
    logFile: layout.file('emulators.log'),
  });

  // As on the real service, a failed sign-in does not say whether the address exists.
  const body = { emailPrivacyConfig: { enableImprovedEmailPrivacy: true } };
  await askEmulator(layout.ports.auth, '/config', { method: 'PATCH', body });
}
