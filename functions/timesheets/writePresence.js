import { isEqual, isSubset, pick } from 'es-toolkit';
import { writeEntry } from '../core/pages.js';
import { boardLine, lineRefreshTime } from '../domain/boardLine.js';
import { autoCloseTime } from '../domain/hours/autoClose.js';
import { packLine } from '../domain/pageFormat.js';
import { isOpen } from '../domain/spans.js';
import { boardMonths } from './monthsToRead.js';

function sessionFields({ sessions, shifts }) {
  const open = sessions.find(isOpen);
  return {
    open: open ? pick(open, ['id', 'date', 'branch_id', 'check_in']) : null,
    auto_close_at: open ? autoCloseTime(open, shifts) : null,
  };
}

// The line is kept here too, to tell whether the board needs a write without reading its page.
const lineFields = (records, now, timezone) => ({
  line: packLine(boardLine(records, now, timezone)),
  refresh_at: lineRefreshTime(records, now),
});

/** Brings a member's presence and board line into step with the `records` of some `months`. */
export function writePresence(
  txn,
  { company, docs, now },
  { memberId, presence, months },
  records,
) {
  // Someone with no presence yet has no records in any other month.
  const knowsLine = !presence || isSubset(months, boardMonths(now));
  const fresh = {
    ...sessionFields(records),
    ...(knowsLine && lineFields(records, now, company.timezone)),
  };
  if (presence && isEqual(fresh, pick(presence, Object.keys(fresh)))) return;

  txn.set(docs.presence.doc(memberId), { ...presence, ...fresh });
  if (knowsLine && fresh.line !== (presence?.line ?? null)) {
    writeEntry(txn, docs.board, memberId, fresh.line);
  }
}
