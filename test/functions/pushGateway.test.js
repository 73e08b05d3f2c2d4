import { once } from 'node:events';
import { createServer } from 'node:https';
import { json } from 'node:stream/consumers';
import { createPushGateway } from '@tallydoor/functions/adapters/pushGateway.js';
import { range } from 'es-toolkit';
import { Agent } from 'undici';
import { LOOPBACK } from '../../dev/addresses.js';
import { loopbackCertificate } from '../support/certificate.js';

const notice = { kind: 'leaveApproved', values: { id: 'r1' } };

let server, settings, requests, status;

const sendTo = (gateway, token) =>
  gateway.send('member', 'Leave approved', 'From Monday', { token, notice });

beforeAll(async () => {
  const certificate = await loopbackCertificate();
  server = createServer(certificate, async (request, response) => {
    requests.push({
      url: request.url,
      authorization: request.headers.authorization,
      ...(await json(request)),
    });
    response.writeHead(status).end('{}');
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  settings = {
    url: `https://${LOOPBACK}:${server.address().port}/`,
    user: 'tallydoor',
    password: 'secret',
    iosTopic: 'app.tallydoor',
    dispatcher: new Agent({ connect: { ca: certificate.cert } }),
  };
});

beforeEach(() => {
  [requests, status] = [[], 200];
});

afterAll(() => server.close());

test('posts in gorush’s form, with a topic only for iOS, and leaves a bad token out', async () => {
  const gateway = createPushGateway(settings);
  const sent = await Promise.allSettled(
    ['ios:abc', 'made-up', 'android:d:ef'].map((token) => sendTo(gateway, token)),
  );
  const common = {
    title: 'Leave approved',
    message: 'From Monday',
    sound: 'default',
    data: { body: notice },
  };

  expect(sent.map((one) => one.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(requests).toEqual([
    {
      url: '/api/push',
      authorization: `Basic ${btoa('tallydoor:secret')}`,
      notifications: [
        { ...common, tokens: ['abc'], platform: 1, topic: 'app.tallydoor' },
        { ...common, tokens: ['d:ef'], platform: 2 },
      ],
    },
  ]);
});

test('sends a hundred at most in one request', async () => {
  const gateway = createPushGateway(settings);
  await Promise.all(range(250).map((number) => sendTo(gateway, `ios:${number}`)));
  expect(requests.map(({ notifications }) => notifications.length).sort()).toEqual([100, 100, 50]);
});

test('fails on a refusal, an untrusted certificate and an address without TLS', async () => {
  await expect(
    sendTo(createPushGateway({ ...settings, dispatcher: undefined }), 'ios:a'),
  ).rejects.toThrow();
  expect(requests).toEqual([]);
  status = 401;
  await expect(sendTo(createPushGateway(settings), 'ios:a')).rejects.toThrow('401');
  expect(() => createPushGateway({ ...settings, url: `http://${LOOPBACK}` })).toThrow('https://');
});
