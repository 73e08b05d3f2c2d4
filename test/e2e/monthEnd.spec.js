import { datesFrom, weekdayOf } from '@tallydoor/functions/domain/calendar.js';
import { addShift, scanAt } from '../support/steps.js';
import { DESK } from './support/browser.js';
import { expect, moveClockTo, test } from './support/fixtures.js';

test('check 9: a branch’s month is exported with the set header and one line a session', async ({
  company,
  open,
}) => {
  const mill = await company.add('saveBranch', { name: 'Mill' });
  const [zoe, tricky] = [
    await company.hire({ name: 'O’Neill, "Zoë"' }),
    await company.hire({ name: '=1+1' }),
  ];
  await addShift(company, zoe, '2026-05-31 22:00-06:00');
  await scanAt(
    company,
    zoe,
    '2026-05-04 09:00',
    '2026-05-04 17:00',
    '2026-05-31 22:25',
    '2026-06-01 06:45',
  );
  await scanAt(
    company,
    tricky,
    '2026-04-30 09:00',
    '2026-04-30 10:00',
    '2026-05-05 09:00',
    '2026-05-05 09:30',
  );
  await scanAt(
    { kiosk: await company.addKiosk({ branch_id: mill.id }) },
    tricky,
    '2026-05-06 09:00',
    '2026-05-06 10:00',
  );

  const manager = await open(company.manager);
  await manager.tap('Export');
  await manager.fill({ From: '2026-05-01', To: '2026-05-31' });
  await manager.select('Branch', 'Harbour');
  expect(String(await manager.download('Export CSV')).split('\r\n')).toEqual([
    '\uFEFFmember,date,check_in,check_out,hours,late_minutes,overtime_minutes',
    `"'=1+1",2026-05-05,2026-05-05 09:00,2026-05-05 09:30,0.50,0,0`,
    '"O’Neill, ""Zoë""",2026-05-04,2026-05-04 09:00,2026-05-04 17:00,8.00,0,0',
    '"O’Neill, ""Zoë""",2026-05-31,2026-05-31 22:25,2026-06-01 06:45,8.3333,15,20',
    '',
  ]);
});

test('check 10: 160 regular and 5 overtime hours at 100 gross 16,750, and a locked month refuses an edit', async ({
  company,
  open,
}) => {
  const person = await company.hire();
  const workdays = datesFrom('2026-05-04', '2026-05-29').filter((date) => weekdayOf(date) <= 5);
  for (const date of workdays) {
    await addShift(company, person, `${date} 09:00-17:00`);
    await scanAt(
      company,
      person,
      `${date} 09:00`,
      `${date} ${date === workdays[0] ? '22:00' : '17:00'}`,
    );
  }
  const desk = await open(company.manager, { viewport: DESK, path: '/payroll?month=2026-05' });
  await desk.tap('Calculate payroll');
  await expect(desk.page.getByRole('row', { name: /Sam Staff/ })).toContainText(
    /160h5h.*16,750\.00$/,
  );

  await desk.tap('1 session to review before the lock');
  await desk.tick('Select all');
  await desk.tap('Accept 1 session');
  await desk.sees('Nothing to review');
  await desk.page.goBack();
  await desk.tap('Lock the month');
  await desk.sees('Lock May 2026?');
  await desk.tap('Lock the month');
  await desk.sees('Locked');
  expect(String(await desk.download('Export CSV'))).toContain(
    `Sam Staff,${person.email},Harbour,2026-05,160.00,5.00,0.00,0,0.00,16750.00,TRY,locked\r\n`,
  );

  for (const name of ['Sam Staff', /^Overtime/, /Mon 4 May/, 'Edit session']) await desk.tap(name);
  await desk.fill({ 'Check-out time': '23:00', Reason: 'Stayed longer' });
  await desk.tap('Save');
  await desk.sees('May 2026 is locked for payroll, and cannot change.');

  const phone = await open(person, { path: '/pay?month=2026-05' });
  await phone.sees(/16,750\.00/);
  await phone.tap(/^Overtime/);
  await phone.picture('PayLine');
  await phone.tap(/5h × TRY.100\.00 × 1\.5/);
  await phone.sees(/5h of it goes beyond the shift, and is overtime/);
});

test('a forgotten check-out becomes a check-in, and a manager grants the correction', async ({
  company,
  kiosk,
  open,
}) => {
  const person = await company.hire();
  await addShift(company, person, '2026-06-10 18:00-23:00');
  await addShift(company, person, '2026-06-11 08:00-16:00');
  await scanAt(company, person, '2026-06-10 18:00');
  const phone = await open(person);

  await phone.scan(await kiosk.photographAt('2026-06-11 08:00'));
  await phone.sees('Checked out');
  await phone.picture('Confirmation');
  for (const name of ['I forgot to check out', 'Ask for other times']) await phone.tap(name);
  await phone.fill({ 'Check-out time': '23:20', Reason: 'Late delivery' });
  await phone.tap('Submit request');
  await phone.sees('Harbour · since 08:00');

  const manager = await open(company.manager, { path: '/review' });
  await manager.tap(/Asks for 18:00–23:20/);
  await manager.sees(/The kiosk “Front door” was offline/);
  await manager.tap('Approve');
  await manager.sees('Nothing to review');
  await phone.tap('Changes');
  await phone.sees(
    /Was: Wed 10 Jun, 18:00–23:00.*Now: Wed 10 Jun, 18:00–23:20.*Why: Late delivery/s,
  );
});

test('a manager checks someone in from the board, and an adjustment outdates the draft', async ({
  company,
  open,
}) => {
  await company.hire();
  const desk = await open(company.manager, { viewport: DESK, path: '/board' });
  for (const name of ['Sam Staff', 'Check in now']) await desk.tap(name);
  await desk.fill({ Reason: 'Dead phone' });
  await desk.tap('Check in now');
  await desk.sees('Check out now');

  moveClockTo('2026-06-10 10:00');
  for (const name of ['Payroll', 'Calculate payroll', 'Sam Staff', 'Add an adjustment']) {
    await desk.tap(name);
  }
  await desk.fill({ Amount: '-12,50', Reason: 'Advance' });
  await desk.tap('Save');
  await desk.sees('Advance');
  await desk.tap('Back');
  await desk.sees('This draft is out of date. Recalculate it.');
  await desk.tap('Recalculate');
  await expect(desk.page.getByRole('row', { name: /Sam Staff/ })).toContainText(/-TRY.12\.50$/);
});
