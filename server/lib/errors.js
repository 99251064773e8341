/** A refusal that the caller sees as `{code, message, ...details}`. */
export class HttpError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const notFound = (what) => new HttpError(404, 'notFound', `We could not find that ${what}.`);

export const isDuplicateKey = (error) => error?.code === 11000;

/** A mistake in how a command was set up or called. It is printed without a stack. */
export class SetupError extends Error {}
