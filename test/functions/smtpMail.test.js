import { once } from 'node:events';
import { createSmtpMail } from '@tallydoor/functions/adapters/smtpMail.js';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../dev/addresses.js';
import { loopbackCertificate } from '../support/certificate.js';

const MESSAGE = { to: 'zoe@example.com', subject: 'Join Kadıköy Fırını', text: 'Hello <Zoë>' };

let certificate, server, logins, received;

async function mailThrough(serverOptions, settings) {
  server = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, secure });
      done(password === 'secret' ? null : new Error('Wrong password'), { user: username });
    },
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then((mail) => {
        received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }),
    ...serverOptions,
  }).on('error', () => {});
  await once(server.listen(0, LOOPBACK), 'listening');
  return createSmtpMail({
    host: LOOPBACK,
    port: server.server.address().port,
    user: 'tallydoor',
    password: 'secret',
    from: 'Tallydoor <no-reply@example.com>',
    tls: { ca: certificate.cert },
    ...settings,
  });
}

beforeAll(async () => {
  certificate = await loopbackCertificate();
});

beforeEach(() => {
  [logins, received] = [[], []];
});

afterEach(() => new Promise((resolve) => server.close(resolve)));

test('signs in over TLS and delivers the text as written', async () => {
  await (await mailThrough()).send(MESSAGE);
  expect(logins).toEqual([{ username: 'tallydoor', secure: true }]);
  expect(received).toMatchObject([
    { subject: MESSAGE.subject, text: 'Hello <Zoë>\n', html: false },
  ]);
});

test('keeps a subject with a line break out of the headers', async () => {
  await (await mailThrough()).send({ ...MESSAGE, subject: 'Hi\r\nBcc: spy@example.com' });
  expect(received[0].recipients).toEqual([MESSAGE.to]);
  expect(received[0].headers.has('bcc')).toBe(false);
});

test.each([
  ['offers no TLS', { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }, {}],
  ['has an untrusted certificate', {}, { tls: undefined }],
  ['never answers', { onConnect: () => {} }, { timeout: 200 }],
])('gives neither password nor mail to a server that %s', async (_, serverOptions, settings) => {
  await expect((await mailThrough(serverOptions, settings)).send(MESSAGE)).rejects.toBeDefined();
  expect([logins, received]).toEqual([[], []]);
});

test('fails on a wrong password', async () => {
  const mail = await mailThrough({}, { password: 'wrong' });
  await expect(mail.send(MESSAGE)).rejects.toMatchObject({ code: 'EAUTH' });
});
