import { groupBy } from 'es-toolkit';
import { managers } from '../core/access.js';
import { allEnded } from '../core/allEnded.js';
import { inTransaction } from '../core/transaction.js';
import { acceptanceInput } from '../domain/inputs/corrections.js';
import { refuse } from '../domain/refusal.js';
import { accepted } from '../domain/review.js';
import { changeTimesheet } from '../timesheets/changeTimesheet.js';

export async function accept(txn, context, sessions) {
  const { caller } = context;
  const ids = new Set(sessions.map(({ id }) => id));
  const targets = Object.entries(groupBy(sessions, ({ member_id }) => member_id)).map(
    ([memberId, own]) => ({
      memberId,
      around: own.map(({ check_in }) => check_in),
    }),
  );
  const change = (records) => ({
    ...records,
    sessions: records.sessions.map((one) => (ids.has(one.id) ? accepted(one, caller.id) : one)),
  });
  await allEnded(targets.map((target) => changeTimesheet(txn, context, target, change)));
}

/** Takes sessions off the review queue as they are. */
export const acceptSessions = {
  access: managers,
  input: acceptanceInput,
  handle: inTransaction(async (txn, context) => {
    const sessions = await txn.read(
      ...context.input.ids.map((id) => context.docs.sessions.doc(id)),
    );
    await accept(txn, context, sessions.includes(null) ? refuse('not-found') : sessions);
  }),
};
