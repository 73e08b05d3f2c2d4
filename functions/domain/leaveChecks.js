import { balancesAfter, clashes, ledgerLine } from './leaveBalance.js';
import { refuse } from './refusal.js';

// Keeps a ledger well inside Firestore's 1 MiB a document.
const MOST_REQUESTS = 3000;

function checkNoClash(request, { member, ledger }) {
  if (clashes(ledger, ledgerLine(request, member))) {
    refuse('leave-overlap', { field: request.unit === 'day' ? 'from' : 'date' });
  }
}

export function checkRequest(request, { type, member, ledger }) {
  if (request.end <= request.start) refuse('skipped-by-clocks', { field: 'end' });
  if (type.requires_document && request.attachments.length === 0) {
    refuse('document-needed', { field: 'attachment_ids' });
  }
  if (ledger.requests.length >= MOST_REQUESTS) refuse('too-many-requests');
  checkNoClash(request, { member, ledger });
}

export function checkApproval(request, { type, member, ledger, allowOverdraft }) {
  if (request.days.length === 0) refuse('no-counted-day');
  checkNoClash(request, { member, ledger });
  const isOverdrawn = balancesAfter(ledger, request, type, member).some(({ left }) => left < 0);
  if (isOverdrawn && !allowOverdraft) refuse('over-allowance', { field: 'allow_overdraft' });
}
