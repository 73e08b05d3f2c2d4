import { createJournal } from './localFiles.js';

const journal = createJournal('push.jsonl');

/** PushChannel's local version. The app's half, in dev/app/localPush.js, collects what is sent. */
export const pushRelay = {
  send: async (memberId, title, body, details) =>
    journal.add({ memberId, title, body, ...details }),
  sentTo: (token) => journal.read().filter((push) => push.token === token),
};
