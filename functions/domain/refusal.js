/** A "no" with a stable code that the app translates. `details.field` names the input at fault. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

export function refuse(code, details) {
  throw new Refusal(code, details);
}

/** For `.catch()`, where a refusal is an answer and any other error is still a fault. */
export function codeOfRefusal(error) {
  if (error instanceof Refusal) return error.code;
  throw error;
}
