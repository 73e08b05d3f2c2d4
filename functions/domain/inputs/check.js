import { refuse } from '../refusal.js';

/** Gives `{ value }`, cleaned and without unknown keys, or `{ problems }` by field. */
export function examine(schema, input) {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true }) };
  } catch (error) {
    const problems = {};
    for (const { path, type, message } of error.inner ?? []) {
      if (!problems[path] || type === 'required') problems[path] = message;
    }
    return { problems };
  }
}

export function checked(schema, input) {
  const { value, problems } = examine(schema, input);
  return problems ? refuse('invalid-input', { problems }) : value;
}
