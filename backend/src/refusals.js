/** An answer other than success. `code` is for programs, and the message for people. */
export class Refusal extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export const signedOut = () => new Refusal(401, 'signedOut', 'A valid bearer token is required');

export const notFound = (what) => new Refusal(404, 'notFound', `There is no such ${what}`);

export const invalid = (place, problem) => new Refusal(400, 'invalid', `${place} ${problem}`);

/** What `schema` makes of `value`, or a refusal that names the first wrong field under `place`. */
export function checked(schema, value, place) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw invalid([place, ...path].filter(Boolean).join('.') || 'The body', message);
}
