// Callables for records that a manager keeps, and that no stored figure depends on.
import { idInput } from '../domain/inputs/common.js';
import { managers } from './access.js';

export const saving = (collection, schema, idOf = (record) => record.id) => ({
  access: managers,
  input: schema,
  async handle({ docs, input }) {
    const { id, ...fields } = input;
    await docs[collection].doc(idOf(input)).set(fields);
  },
});

export const deleting = (collection) => ({
  access: managers,
  input: idInput,
  async handle({ docs, input }) {
    await docs[collection].doc(input.id).delete();
  },
});
