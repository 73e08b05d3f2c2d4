import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { PASSWORD } from '../../../dev/sample/logins.js';
import { inspectScreen } from './accessibility.js';
import { APP_URL, PHONE } from './browser.js';

/** Runs in the page: the camera films a canvas, on which a test can hold up a picture. */
function installCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 720 });
  const pen = canvas.getContext('2d');
  const picture = new Image();
  const draw = () => {
    pen.fillStyle = 'dimgray';
    pen.fillRect(0, 0, 720, 720);
    if (picture.src) pen.drawImage(picture, 240, 190, 240, 240);
  };
  window.holdUp = (url) => {
    picture.src = url;
    return picture.decode().then(draw);
  };
  navigator.mediaDevices.getUserMedia = async () => {
    const stream = canvas.captureStream();
    const frames = setInterval(() => (stream.active ? draw() : clearInterval(frames)), 33);
    return stream;
  };
}

/** One phone, tablet or computer, with storage of its own, and the verbs to use it. */
export async function openDevice(browser, faults, options) {
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: PHONE,
    locale: 'en-GB',
    // Far from the companies' zone, which every screen must use.
    timezoneId: 'America/Los_Angeles',
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 41, longitude: 29 },
    ...options,
  });
  // No outside name resolves in this browser. A request that the page's own policy stops was never made.
  for (const event of ['requestfinished', 'requestfailed']) {
    context.on(event, (request) => {
      const isOutside = /^(https?|wss?):\/\/(?!localhost:)/.test(request.url());
      if (isOutside && request.failure()?.errorText !== 'csp') {
        faults.push(`Outside request: ${request.url()}`);
      }
    });
  }
  const page = await context.newPage();
  await page.addInitScript(installCamera);
  page.on('pageerror', (error) => faults.push(error.stack || error.message));

  // React logs what the app's error boundary catches.
  page.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
      faults.push(message.text());
    }
  });

  const visible = (locator) => locator.filter({ visible: true });
  const device = {
    page,
    context,
    text: (text) => visible(page.getByText(text, { exact: true })),
    field: (label) => visible(page.getByLabel(label, { exact: true })).last(),
    button: (name) => page.getByRole('button', { name, exact: true }).last(),
    sees: (text, wait) => expect(device.text(text).first()).toBeVisible(wait),
    lacks: (text) => expect(device.text(text)).toHaveCount(0),
    tap: (name) => device.button(name).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    pick: (name) => page.getByRole('radio', { name }).first().click(),
    tick: (name) => page.getByRole('checkbox', { name }).first().click(),
    select: (label, option) => device.field(label).selectOption({ label: option }),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await device.field(label).fill(value);
    },
    async signIn({ email }, password = PASSWORD) {
      await device.fill({ 'E-mail address': email, Password: password });
      await device.tap('Sign in');
      await device.lacks('Welcome back');
      await expect(page.getByRole('heading').first()).toBeVisible();
    },
    async choose(button, name, buffer, mimeType = 'application/pdf') {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), device.tap(button)]);
      await chooser.setFiles({ name, mimeType, buffer });
    },
    async download(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), device.tap(button)]);
      return readFileSync(await download.path());
    },
    /** The dev push channel stores a new token at each page load, which a long walk can do without. */
    blockOwnWrites: () => page.route(/documents:commit/, (route) => route.fulfill({ json: {} })),
    picture: async (name) => faults.push(...(await inspectScreen(page, name))),
    photographCode: () => page.getByRole('img', { name: 'QR code' }).screenshot(),
    holdUp: (png) =>
      page.evaluate((url) => window.holdUp(url), `data:image/png;base64,${png.toString('base64')}`),
    async scan(png) {
      await device.holdUp(png);
      await device.tap(/^Scan to check/);
    },
  };
  return device;
}
