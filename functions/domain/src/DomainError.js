/** An expected refusal. `code` selects the sentence that the app shows, and `values` fill it in. */
export class DomainError extends Error {
  constructor(code, values = {}) {
    super(`${code} ${JSON.stringify(values)}`);
    this.name = 'DomainError';
    this.code = code;
    this.values = values;
  }
}
