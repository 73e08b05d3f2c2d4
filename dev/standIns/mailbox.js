import { createJournal } from './localFiles.js';

const journal = createJournal('mail.jsonl');

export const mailbox = {
  send: async (message) => journal.add({ ...message, sent_at: Date.now() }),
  all: () => journal.read(),
  to: (email) => journal.read().filter((message) => message.to === email),
  latestCode: (email) =>
    mailbox
      .to(email)
      .at(-1)
      ?.text.match(/^\d{4} \d{4}$/m)?.[0],
};
