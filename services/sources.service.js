// Every document and query that the app watches. `keep` stores a copy for use offline.
import { timesheetId } from '@tallydoor/functions/domain/timesheetFormat';

export function sourcesFor({ companyId, memberId }) {
  const root = `companies/${companyId}`;
  // An id can come from an address that someone typed.
  const one = (name, id, options) => ({
    document: `${root}/${name}/${encodeURIComponent(id)}`,
    ...options,
  });
  const many = (name, options) => ({ collection: `${root}/${name}`, ...options });

  return {
    company: () => ({ document: root, keep: true }),
    branches: () => many('branches', { keep: true }),
    member: (id) => one('members', id, { keep: id === memberId }),
    members: () => many('members'),
    any: (name, count = 1) => many(name, { limit: count }),
    record: (name, id) => one(name, id),
    kiosks: () => many('kiosks'),
    atWork: () => many('presence', { where: [['auto_close_at', '>', 0]] }),
    timesheet: (id, month) => one('timesheets', timesheetId(id, month), { keep: id === memberId }),
  };
}
