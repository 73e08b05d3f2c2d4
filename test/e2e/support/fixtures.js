import { test as base, expect } from '@playwright/test';
import { adapters, emptyDatabase, local, newCompany } from '../../support/server.js';
import { openDevice } from './device.js';

export { expect };

export const moveClockTo = (time) => adapters.clock.moveTo(local(time));

/** Each test starts on an empty database, on a Wednesday morning by the server's clock. */
export const test = base.extend({
  freshStart: [
    async ({}, provide) => {
      await emptyDatabase();
      moveClockTo('2026-06-10 09:00');
      await provide();
    },
    { auto: true },
  ],

  company: async ({}, provide) => provide(await newCompany()),

  /** Opens the app on a new device. An outside request or an uncaught error fails the test. */
  open: async ({ browser }, provide) => {
    const [devices, faults] = [[], []];
    await provide(async (person, { path, ...options } = {}) => {
      const device = await openDevice(browser, faults, options);
      devices.push(device);
      await device.page.goto('/');
      if (person) await device.signIn(person);
      if (path) await device.page.goto(path);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(faults).toEqual([]);
  },

  /** A tablet, paired through its own screen as the company's kiosk. */
  kiosk: async ({ open, company }, provide) => {
    const tablet = await open(null, { path: '/pair' });
    const { code } = await company.manager.must('issuePairingCode', { id: company.kiosk.id });
    await tablet.fill({ 'Pairing code': code });
    await tablet.tap('Pair this device');
    await tablet.sees('Harbour');
    await provide({
      ...tablet,
      async photographAt(time) {
        moveClockTo(time);
        await tablet.page.reload();
        return tablet.photographCode();
      },
    });
  },
});
