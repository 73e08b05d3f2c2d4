// The production entry: makes the real adapters and hands them in.
import { mapValues, memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { defineInt, defineJsonSecret, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { createBucketFiles } from './adapters/bucketFiles.js';
import { createPushGateway } from './adapters/pushGateway.js';
import { createSmtpMail } from './adapters/smtpMail.js';
import { createServer } from './server.js';

const region = defineString('TALLYDOOR_REGION');
const appUrl = defineString('APP_URL');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const mailFrom = defineString('MAIL_FROM');
const pushUrl = defineString('PUSH_GATEWAY_URL', { default: '' });
const iosBundleId = defineString('IOS_BUNDLE_ID', { default: 'app.tallydoor' });
const credentials = defineJsonSecret('CREDENTIALS');

function required(name, value) {
  if (!value) throw new Error(`The setting ${name} is missing. See docs/deploying.md.`);
  return value;
}

// Settings have no value while a deploy loads this file, so each adapter is made when it is used.
const setting = (param) => required(param.name, param.value());
const credential = (key) => required(`${credentials.name}.${key}`, credentials.value()[key]);

const smtpMail = () =>
  createSmtpMail({
    host: setting(smtpHost),
    port: setting(smtpPort),
    from: setting(mailFrom),
    user: credential('smtp_user'),
    password: credential('smtp_password'),
  });

const pushGateway = memoize(() =>
  createPushGateway({
    url: setting(pushUrl),
    iosTopic: setting(iosBundleId),
    user: credential('push_user'),
    password: credential('push_password'),
  }),
);

const app = initializeApp();
const options = { region, secrets: [credentials], memory: '512MiB' };

const server = createServer(
  {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    mail: { send: (message) => smtpMail().send(message) },
    push: { send: (...push) => pushUrl.value() && pushGateway().send(...push) },
    files: createBucketFiles(() => getStorage(app).bucket()),
    appUrl: () => setting(appUrl),
  },
  options,
);

export const api = server.callables;

export const jobs = mapValues(server.jobs, (job) =>
  onSchedule({ ...options, schedule: 'every 1 minutes', timeoutSeconds: 540 }, job),
);
