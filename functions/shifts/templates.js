import { managers } from '../core/access.js';
import { idInput } from '../domain/inputs/common.js';
import { templateInput } from '../domain/inputs/shifts.js';

export const saveTemplate = {
  access: managers,
  input: templateInput,
  async handle({ docs, input: { id, ...template } }) {
    await docs.templates.doc(id).set(template);
  },
};

export const deleteTemplate = {
  access: managers,
  input: idInput,
  async handle({ docs, input }) {
    await docs.templates.doc(input.id).delete();
  },
};
