import which from 'which';
import { layout } from '../../support/layout.js';

export const APP_URL = layout.env.TALLYDOOR_APP_URL;

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath) throw new Error('Put `chromium` on the PATH, or set CHROMIUM_PATH.');

export const launchOptions = {
  executablePath,
  args: [
    '--use-fake-device-for-media-stream',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
  ],
};

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 900 };
