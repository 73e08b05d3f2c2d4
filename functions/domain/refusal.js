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
