import { randomUUID } from 'node:crypto';
import { findAll } from '@tallydoor/functions/core/documents.js';
import { mondayOf, plusDays } from '@tallydoor/functions/domain/calendar.js';
import { typedTimesOf } from '@tallydoor/functions/domain/corrections.js';
import { DAY, HOUR, MINUTE } from '@tallydoor/functions/domain/time.js';
import { PDFDocument } from 'pdf-lib';

export async function samplePdf(text) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text, { x: 60, y: 760, size: 14 });
  return Buffer.from(await pdf.save());
}

async function send(person, callable, fields) {
  const id = randomUUID();
  await person.must(callable, { id, ...fields });
  return id;
}

export async function seedLeave({ company, start }, [sam, zoe, priya]) {
  const { manager } = company;
  const annual = { id: 'annual', name: 'Annual', paid: true, yearly_days: 25 };
  await manager.must('saveLeaveType', annual);
  await manager.must('saveHoliday', {
    date: `${company.today().slice(0, 4)}-12-25`,
    name: 'Christmas Day',
  });
  const days = (type_id, from, length, reason) => ({
    type_id,
    unit: 'day',
    from,
    to: plusDays(from, length - 1),
    reason,
  });
  const thisWeek = mondayOf(company.today());

  const taken = await send(
    sam,
    'requestLeave',
    days('annual', mondayOf(plusDays(start, 21)), 2, 'Moving house'),
  );
  await manager.must('decideLeave', { id: taken, decision: 'approved' });
  await send(
    zoe,
    'requestLeave',
    days('annual', plusDays(thisWeek, 14), 7, 'A week with my family'),
  );
  await send(manager, 'enterLeave', {
    ...days('annual', plusDays(thisWeek, 2), 3),
    member_id: priya.id,
  });

  const data = (await samplePdf('Sample report: one day of rest after dental surgery.')).toString(
    'base64',
  );
  const report = await send(sam, 'uploadAttachment', { name: 'Medical report.pdf', data });
  await send(sam, 'requestLeave', {
    ...days('sick', plusDays(thisWeek, 8), 1, 'Dental surgery'),
    attachment_ids: [report],
  });
}

export async function seedMessages({ company, now }, [sam]) {
  const { manager } = company;
  await send(manager.at(now - 5 * DAY), 'postAnnouncement', {
    title: 'Welcome to Tallydoor',
    body: 'From now on, scan the tablet at the door when you come and go. The paper sheet is gone.',
  });
  await send(manager.at(now - 3 * HOUR), 'postAnnouncement', {
    title: 'New oven on Monday',
    body: 'The fitters come at seven. Please use the side entrance until they have finished.',
    branch_id: company.branch.id,
  });

  const ticket = await send(sam.at(now - DAY), 'raiseTicket', {
    subject: 'My locker will not close',
    body: 'Number 12. The latch is bent.',
  });
  await send(manager.at(now - 20 * HOUR), 'replyToTicket', {
    ticket_id: ticket,
    body: 'Take number 4 for now. I have ordered a latch.',
  });

  const own = company.docs.sessions.where('member_id', '==', sam.id);
  const forgotten = (await findAll(own)).find((session) => session.auto_closed);
  const { timezone } = (await company.docs.company.get()).data();
  await send(sam, 'requestCorrection', {
    ...typedTimesOf({ ...forgotten, check_out: forgotten.check_out + 40 * MINUTE }, timezone),
    session_id: forgotten.id,
    branch_id: forgotten.branch_id,
    reason: 'I stayed for a late delivery and forgot to scan out.',
  });
}
