import { WEEKDAYS } from '@tallydoor/functions/domain/calendar.js';
import { USUAL_WEEK } from '@tallydoor/functions/domain/members.js';
import { HOUR, MINUTE } from '@tallydoor/functions/domain/time.js';
import { omit, pick } from 'es-toolkit';
import { kioskWith, signIn, uniqueEmail } from '../../dev/sample/actors.js';
import { PASSWORD } from '../../dev/sample/logins.js';
import { adapters, local, stranger } from './server.js';
import { dayLeave, hourLeave, newId, sessionForm, shiftForm, uploadForm } from './steps.js';

/**
 * Uses every callable once, with good input and in an order that works. `play(who, name, input)`
 * makes each call and gives its reply, so a test can do more around every one of them.
 */
export async function playEveryCallable(play) {
  const NOW = local('2026-07-08 12:00');
  const month = '2026-06';
  const create = async (who, name, fields) => {
    const id = newId();
    await play(who, name, { id, ...fields });
    return { id };
  };
  const nobody = stranger().at(NOW);
  const signedIn = async (email) => (await signIn(adapters, email)).at(NOW);
  const code = (email) => ({ email, code: adapters.mail.latestCode(email), password: PASSWORD });

  const [founder, email] = [uniqueEmail(), uniqueEmail()];
  await adapters.auth.createUser({ email: founder, password: PASSWORD });
  await play(nobody, 'getServerStatus', {});
  await play(await signedIn(founder), 'sendSignUpCode', { language: 'en' });
  await play(await signedIn(founder), 'confirmSignUp', pick(code(founder), ['code']));
  await play(nobody, 'sendResetCode', { email: founder });
  await play(nobody, 'resetPassword', code(founder));
  const settings = { name: 'Mill', timezone: 'Europe/Istanbul', currency: 'TRY', grace_minutes: 5 };
  await play(await signedIn(founder), 'createCompany', { ...settings, manager_name: 'Ada' });
  const manager = await signedIn(founder);
  await play(manager, 'saveCompanySettings', {
    ...settings,
    overtime_multiplier: 2,
    weekly_overtime_hours: 45,
    review_overtime_minutes: 30,
  });

  const branch = await create(manager, 'saveBranch', {
    name: 'Quay',
    lat: 41,
    lng: 29,
    radius_m: 100,
  });
  await play(manager, 'closeBranch', await create(manager, 'saveBranch', { name: 'Pop-up' }));
  const details = {
    name: 'Zoë',
    email,
    role: 'staff',
    branch_id: branch.id,
    device_lock: true,
    joined: '2026-01-01',
  };
  const member = await create(manager, 'saveMember', {
    ...details,
    usual_week: USUAL_WEEK,
    pay: [{ from: '2026-01-01', hourly_rate: 10 }],
  });
  await play(manager, 'resendInvitation', member);
  await play(nobody, 'acceptInvitation', code(email));
  const person = await signedIn(email);
  const { rows } = await play(manager, 'previewStaffList', {
    data: btoa(`name,email,leave left\nAli,${uniqueEmail()},3`),
    fields: ['name', 'email', 'leave_left'],
  });
  const { results } = await play(manager, 'importStaff', { rows, pay_from: '2026-07-01' });
  await play(manager, 'inviteMembers', { member_ids: [results[0].id] });

  const device = await create(manager, 'saveKiosk', { label: 'Door', branch_id: branch.id });
  const { token } = await play(
    nobody,
    'pairKiosk',
    pick(await play(manager, 'issuePairingCode', device), ['code']),
  );
  const kiosk = kioskWith(adapters, token);

  const pattern = {
    name: 'Day',
    type: 'morning',
    start: '09:00',
    end: '12:00',
    break_minutes: 10,
    break_mode: 'scanned',
  };
  const template = await create(manager, 'saveTemplate', pattern);
  const bulk = () => ({ request_id: newId(), member_ids: [member.id], from: '2026-06-01' });
  await play(manager, 'assignShifts', {
    ...bulk(),
    to: '2026-06-03',
    template_id: template.id,
    weekdays: WEEKDAYS,
  });
  await play(manager, 'copyWeek', { ...bulk(), to: '2026-06-08' });
  await play(manager, 'clearShifts', { ...bulk(), to: '2026-06-02' });
  const shiftAt = (time) => `${member.id}_${local(time) / MINUTE}`;
  await play(
    manager,
    'saveShift',
    shiftForm(member, '2026-06-04 10:00-12:00', { replaces: shiftAt('2026-06-03 09:00') }),
  );
  await play(manager, 'deleteShift', { id: shiftAt('2026-06-04 10:00') });
  await play(manager, 'deleteTemplate', template);

  const scan = async (time) => {
    const { codes } = await play(kiosk.at(local(time)), 'getKioskCodes', {});
    return play(person.at(local(time)), 'recordScan', {
      code: codes[0].text,
      requestId: newId(),
      deviceId: 'phone',
      lat: 42,
      lng: 29,
    });
  };
  await scan('2026-06-08 09:00');
  const { session } = await scan('2026-06-08 20:00');
  const why = { reason: 'Because' };
  const forgotten = await create(person.at(local('2026-06-08 20:01')), 'reportForgottenCheckOut', {
    session_id: session.id,
    ...why,
  });
  await play(manager, 'decideCorrection', { ...forgotten, decision: 'approved' });
  const times = omit(sessionForm({ branch }, member, '2026-06-15 09:00', '2026-06-15 10:00'), [
    'id',
  ]);
  await play(manager, 'decideCorrection', {
    ...(await create(person, 'requestCorrection', times)),
    decision: 'rejected',
    note: 'No',
  });
  await play(
    person,
    'cancelCorrection',
    await create(person, 'questionDay', { date: '2026-06-09', ...why }),
  );
  await play(manager, 'voidSession', { ...(await create(manager, 'saveSession', times)), ...why });
  await create(manager, 'markAttendance', {
    member_id: member.id,
    action: 'check_in',
    branch_id: branch.id,
    ...why,
  });
  await play(manager, 'resetDevice', member);

  const whose = { member_id: member.id, type_id: 'annual' };
  await create(manager, 'saveLeaveType', { name: 'Study', paid: true, yearly_days: 2 });
  await play(manager, 'saveHoliday', { date: '2026-06-19', name: 'Holiday' });
  await play(manager, 'deleteHoliday', { id: '2026-06-19' });
  await play(manager, 'setAllowance', { ...whose, days: 9 });
  await create(manager, 'adjustBalance', { ...whose, year: 2026, days: 1, ...why });
  const file = pick(await play(person, 'uploadAttachment', uploadForm(Buffer.from('%PDF-1.7'))), [
    'id',
  ]);
  await play(person, 'downloadAttachment', file);
  const [asked, dropped] = [
    dayLeave('2026-06-16', '2026-06-17', {
      attachment_ids: [file.id],
      ticks: [{ date: '2026-06-17', counted: false }],
    }),
    dayLeave('2026-06-22'),
  ];
  await play(person, 'getLeavePlan', { member_id: member.id, from: asked.from, to: asked.to });
  for (const leave of [asked, dropped]) await play(person, 'requestLeave', leave);
  await play(person, 'cancelLeave', { id: dropped.id });
  await play(manager, 'decideLeave', { id: asked.id, decision: 'approved' });
  await play(manager, 'withdrawLeave', { id: asked.id, note: 'Sorry' });
  await play(manager, 'enterLeave', { ...hourLeave('2026-06-23', '09:00', '10:00'), ...whose });

  const news = await create(manager, 'postAnnouncement', {
    title: 'News',
    body: 'Text',
    branch_id: branch.id,
  });
  await play(manager, 'countReaders', news);
  await play(manager, 'deleteAnnouncement', news);
  const ticket = await create(person, 'raiseTicket', { subject: 'Help', body: 'Text' });
  await create(manager, 'replyToTicket', { ticket_id: ticket.id, body: 'Text' });
  await play(manager, 'closeTicket', ticket);

  await play(
    manager,
    'removePayAdjustment',
    await create(manager, 'addPayAdjustment', { member_id: member.id, month, amount: 5, ...why }),
  );
  const { sessions } = await play(person, 'exportMyData', {});
  await play(manager, 'acceptSessions', { ids: sessions.map(({ id }) => id) });
  await play(manager, 'exportSessions', {
    from: '2026-06-01',
    to: '2026-06-30',
    branch_id: branch.id,
  });
  for (const name of [
    'getMonthSummary',
    'calculatePayroll',
    'getPayroll',
    'checkPayroll',
    'lockPayroll',
  ]) {
    await play(manager, name, { month });
  }

  await play(manager, 'revokeKiosk', device);
  await play(manager.at(NOW + HOUR), 'deactivateMember', { ...member, left: '2026-07-08' });
  await play(manager, 'rehireMember', { ...member, joined: '2026-07-09' });
  await play(person, 'endOtherSignIns', {});
  await play(person, 'deleteMyLogin', { email });
}
