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
