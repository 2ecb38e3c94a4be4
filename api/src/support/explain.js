import { inspect } from 'node:util';
import { Refusal } from '@teamcase/domain/errors';
import { SetupError } from '../config.js';

/** What to tell the operator: a plain message for what they can fix, and the whole error for anything else. */
export function explain(error) {
  if (error instanceof Refusal) return error.cause ? `${error.message} (${error.cause.message})` : error.message;
  return error instanceof SetupError || error.code === 'database_in_use' || error.syscall ? error.message : inspect(error);
}
