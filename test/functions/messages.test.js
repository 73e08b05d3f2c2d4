import { adapters, emptyDatabase, newCompany, read } from '../support/server.js';
import { newId, noticesOf, send } from '../support/steps.js';

let company, manager, person;

beforeAll(async () => {
  await emptyDatabase();
  company = await newCompany();
  manager = company.manager;
  person = await company.hire();
});

test('a branch’s announcement is pushed only there, and counts its readers', async () => {
  const mill = await company.add('saveBranch', { name: 'Mill' });
  const [reader, other] = [
    await company.hire({ branch_id: mill.id }),
    await company.hire({ branch_id: mill.id }),
  ];
  for (const { id } of [person, reader, other]) {
    await company.docs.members.doc(id).update({ push_token: id });
  }

  const id = await send(manager, 'postAnnouncement', {
    title: '{{name}} $t(mail:reset) <b>',
    body: 'Monday',
    branch_id: mill.id,
  });
  expect(adapters.push.sentTo(person.id)).toEqual([]);
  expect(adapters.push.sentTo(reader.id)).toMatchObject([{ body: '{{name}} $t(mail:reset) <b>' }]);

  await company.docs.readMarkers.doc(reader.id).set({ announcements: [id] });
  expect(await manager.must('countReaders', { id })).toEqual({ read: 1, audience: 2 });
});

test('a ticket is answered, closed and opened again, and is no colleague’s business', async () => {
  const id = await send(person, 'raiseTicket', { subject: 'Locker', body: 'It is stuck' });
  const reply = (who) => who.call('replyToTicket', { id: newId(), ticket_id: id, body: 'More' });
  const statusAfter = async (step) =>
    step.then(() => read(company.docs.tickets.doc(id))).then(({ status }) => status);

  expect(await reply(await company.hire())).toEqual({ error: 'no-access' });
  expect(await statusAfter(reply(manager))).toBe('answered');
  expect(await statusAfter(manager.must('closeTicket', { id }))).toBe('closed');
  expect(await statusAfter(reply(person))).toBe('open');
  expect(await noticesOf(company, person)).toEqual(['ticketClosed', 'ticketReply']);
  expect(await noticesOf(company, manager)).toEqual(['ticketRaised', 'ticketReply']);
});
