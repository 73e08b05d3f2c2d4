// Pure edits to a member's { shifts, sessions, leave }.

export const withoutRecord = (records, kind, id) => ({
  ...records,
  [kind]: records[kind].filter((record) => record.id !== id),
});

/** Adds the record, or replaces the one with its id. */
export const withRecord = (records, kind, record) => ({
  ...records,
  [kind]: [...withoutRecord(records, kind, record.id)[kind], record],
});

/** Gives the very same record when it has these values already, which makes comparing it free. */
export const withFields = (record, fields) =>
  Object.keys(fields).every((name) => record[name] === fields[name])
    ? record
    : { ...record, ...fields };
