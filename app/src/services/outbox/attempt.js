import * as z from 'zod';
import { fieldErrors } from '@teamcase/domain/fields';
import { http } from '../network/http';
import { pick } from './edits';
import { kindOf } from './kinds';

// Work that goes out sooner than this takes the server's time, which is more often right than a device's.
const PROMPT_MS = 30_000;

const apiOf = (memberId) =>
  Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, (path, data, options) => http[method](path, data, { ...options, memberId })])
  );

/** `{ values }` as they go to the server, or `{ fields }` with a message for each that is wrong. */
export function parse(kind, input) {
  if (kind.parse) return kind.parse(input);
  if (!kind.schema) return { values: input.values };
  const names = Object.keys(input.values).filter((name) => name in kind.schema.shape);
  const { data, error } = z.object(pick(kind.schema.shape, names)).safeParse(input.values);
  return error ? { fields: fieldErrors(error) } : { values: data };
}

export const invalid = (fields) => ({ status: 'refused', error: { code: 'invalid_input', message: Object.values(fields).join(' '), fields } });

const saysNothing = ({ status }) => [0, 401, 429].includes(status) || status >= 500;

/** One try: `{ status: 'done', result }`, or an `error` with the status 'refused' or 'unknown'. */
export async function attempt(memberId, entry, values) {
  const { input, sent, strict, savedAt } = entry;
  const writtenAt = Date.now() - savedAt > PROMPT_MS ? new Date(savedAt).toISOString() : undefined;
  try {
    return { status: 'done', result: await kindOf(entry).send({ ...input, api: apiOf(memberId), values, sent, strict, writtenAt }) };
  } catch (error) {
    return { status: saysNothing(error) ? 'unknown' : 'refused', error };
  }
}

/** What is kept of a refusal. Of a newer record, that is its version and the fields in question. */
export function refusalOf({ status, code, message, fields, current, names }, input) {
  const contested = names ?? Object.keys(input.values ?? {});
  return { code, message, fields, passing: status >= 500, ...(current && { version: current.version, theirs: pick(current, contested) }) };
}
