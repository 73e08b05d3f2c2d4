// Callables for records that a manager keeps, and that no stored figure depends on.
import { idInput } from '../domain/inputs/common.js';
import { managers } from './access.js';
import { inTransaction } from './transaction.js';

export const saving = (collection, schema, idOf = (record) => record.id) => ({
  access: managers,
  input: schema,
  handle: inTransaction((txn, { docs, input }) =>
    txn.set(docs[collection].doc(idOf(input)), input),
  ),
});

export const deleting = (collection) => ({
  access: managers,
  input: idInput,
  handle: inTransaction((txn, { docs, input }) => txn.delete(docs[collection].doc(input.id))),
});
