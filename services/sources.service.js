// Every document and query that the app watches. `keep` stores a copy for use offline.
import { PAGE_COUNTS } from '@tallydoor/functions/domain/pageFormat';
import { timesheetId } from '@tallydoor/functions/domain/timesheetFormat';
import { range } from 'es-toolkit';

const NEWEST_FIRST = ['created_at', 'desc'];
const PENDING = ['status', '==', 'pending'];

const of = (memberId) => memberId && ['member_id', '==', memberId];
const dated = (from, to) => [
  ['date', '>=', from],
  ['date', '<=', to],
];

export function sourcesFor({ companyId, memberId }) {
  const root = `companies/${companyId}`;
  // An id can come from an address that someone typed.
  const one = (name, id, keep) => ({ document: `${root}/${name}/${encodeURIComponent(id)}`, keep });
  const many = (name, conditions = [], options = {}) => ({
    collection: `${root}/${name}`,
    where: conditions.filter(Boolean),
    ...options,
  });

  return {
    record: (name, id) => one(name, id),
    all: (name, limit) => many(name, [], { limit }),
    pending: (name) => many(name, [PENDING]),
    company: () => ({ document: root, keep: true }),
    branches: () => many('branches', [], { keep: true }),
    member: (id) => one('members', id, id === memberId),

    board: () => ({ documents: range(PAGE_COUNTS.board).map((page) => `${root}/board/${page}`) }),
    timesheet: (id, month) => one('timesheets', timesheetId(id, month), id === memberId),
    shifts: (from, to, branchId) =>
      many('shifts', [branchId && ['branch_id', '==', branchId], ...dated(from, to)]),

    ownLeave: () => many('leaveRequests', [of(memberId)], { orderBy: NEWEST_FIRST, keep: true }),
    decidedLeave: (id) =>
      many('leaveRequests', [of(id), ['decided_at', '>', 0]], { orderBy: ['decided_at', 'desc'] }),
    approvedLeave: (from, to) =>
      many(
        'leaveRequests',
        [
          ['status', '==', 'approved'],
          ['to', '>=', from],
          ['from', '<=', to],
        ],
        { orderBy: ['to'] },
      ),

    notices: () => many('notices', [of(memberId)], { orderBy: NEWEST_FIRST }),
    announcements: (audiences) =>
      many('announcements', [audiences && ['audience', 'in', audiences]], {
        orderBy: NEWEST_FIRST,
        keep: true,
      }),
    readMarkers: () => one('readMarkers', memberId, true),
    tickets: (id) => many('tickets', [of(id)], { orderBy: ['updated_at', 'desc'] }),
    openTickets: () => many('tickets', [['status', '==', 'open']]),
    messages: (ticket) =>
      many('ticketMessages', [of(ticket.member_id), ['ticket_id', '==', ticket.id]]),

    corrections: (id, date) => many('corrections', [of(id), ['date', '==', date]]),
    audit: (id) => many('audit', [of(id)], { orderBy: ['at', 'desc'] }),
    payAdjustments: (id, month) => many('payAdjustments', [of(id), ['month', '==', month]]),
    payrollRow: (id, month) => one('payrollRows', timesheetId(id, month)),
  };
}
