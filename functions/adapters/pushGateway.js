// PushChannel, the server's half: `send(memberId, title, body, { token, notice })`.
import DataLoader from 'dataloader';
import { SECOND } from '../domain/time.js';

const PLATFORMS = { ios: 1, android: 2 };
// gorush's default `max_notification`.
const MOST_PER_REQUEST = 100;

function inGorushForm({ title, body, token, notice }, iosTopic) {
  const [system, ...rest] = token.split(':');
  return {
    tokens: [rest.join(':')],
    platform: PLATFORMS[system],
    title,
    message: body,
    sound: 'default',
    // expo-notifications looks for a push's data under `body`.
    data: { body: notice },
    // On Android, a topic would turn this into a broadcast.
    ...(system === 'ios' && { topic: iosTopic }),
  };
}

/** Posts to an operator's gorush. Sends that are made together travel together. */
export function createPushGateway({ url, user, password, iosTopic, dispatcher }) {
  if (!url.startsWith('https://')) throw new Error('PUSH_GATEWAY_URL must start with https://');

  async function post(notifications) {
    const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: {
        authorization: `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ notifications }),
      redirect: 'error',
      signal: AbortSignal.timeout(10 * SECOND),
      dispatcher,
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The push gateway answered ${response.status}`);
    return notifications;
  }
  const batches = new DataLoader(post, { cache: false, maxBatchSize: MOST_PER_REQUEST });

  return {
    async send(memberId, title, body, { token, notice }) {
      const notification = inGorushForm({ title, body, token, notice }, iosTopic);
      // A member writes their own token, and gorush would refuse the whole batch for a bad one.
      if (!notification.platform) throw new Error(`Member ${memberId} has an unknown push token`);
      await batches.load(notification);
    },
  };
}
