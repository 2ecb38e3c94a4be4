/** A refusal that is safe to show: its message names the cause. `details` may hold `fields`, `current` or `retryAfterSeconds`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

const toCode = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Turns `{ caseArchived: [422, 'message'] }` into `{ caseArchived: (details) => Refusal }`, whose code is `case_archived`. */
export function defineErrors(entries) {
  return Object.fromEntries(
    Object.entries(entries).map(([name, [status, message]]) => [
      name,
      (details) => new Refusal(status, toCode(name), typeof message === 'function' ? message(details) : message, details),
    ])
  );
}

export const errors = defineErrors({
  invalidInput: [400, ({ fields }) => Object.values(fields).join(' ')],
  malformedRequest: [400, ({ reason }) => `The request could not be read: ${reason}`],
  notSignedIn: [401, 'Sign in to continue.'],
  forbidden: [403, ({ who }) => `Only ${who} can do this.`],
  notFound: [404, 'Not found. It may have been deleted.'],
  versionConflict: [409, 'Someone else changed this while you were editing.'],
  bodyTooLarge: [413, ({ limit }) => `The request is larger than the limit of ${limit / 1024} kB.`],
  idInUse: [422, 'This id already belongs to another record, which may be in the trash. Send a new one.'],
  tooManyRequests: [429, 'Too many requests. Wait a moment and try again.'],
  serverFault: [500, 'Something went wrong on the server. Try again.'],
  databaseUnavailable: [503, 'The server cannot reach its database. Try again shortly.'],
  diskFull: [507, 'The server has run out of storage space. Tell whoever runs it.'],
});

export const invalidField = (name, message) => errors.invalidInput({ fields: { [name]: message } });
