import * as z from 'zod';
import { errors } from './errors.js';
import { tidyAddress } from './typedText.js';

export const PAGE_SIZE = { default: 50, max: 200 };

// Anything but spaces and the zero-width characters that come along when text is pasted.
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

const countCharacters = (value) => [...value].length;
const withThousands = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
const requiredOr = (label, message) => ({ error: (issue) => (issue.input == null ? `${label} is required.` : message) });

/** Trimmed text of at most `max` characters. */
export function text(label, max) {
  return z
    .string(requiredOr(label, `${label} must be text.`))
    .trim()
    .refine((value) => !value.includes('\0'), `${label} must not contain a NUL character.`)
    .refine((value) => value.length <= max || countCharacters(value) <= max, `${label} can be at most ${withThousands(max)} characters.`);
}

export const requiredText = (label, max) =>
  text(label, max)
    .min(1, `${label} is required.`)
    .refine((value) => VISIBLE.test(value), `${label} is required.`);

/** Blank and null both become null. */
export const nullableText = (label, max) =>
  text(label, max)
    .nullable()
    .transform((value) => value || null);

/** Blank and null both become ''. */
export const longText = (label, max) =>
  text(label, max)
    .nullable()
    .transform((value) => value ?? '');

export const uuid = (label) => z.guid(requiredOr(label, `${label} is not a valid id.`)).toLowerCase();

export const flag = (label) => z.boolean(requiredOr(label, `${label} must be true or false.`));

export const queryFlag = (label) => z.enum(['true', 'false'], `${label} must be true or false.`).transform((value) => value === 'true');

export const oneOf = (label, values) => z.enum(values, requiredOr(label, `${label} must be one of: ${values.join(', ')}.`));

/** A calendar day, never converted through a time zone. */
export const plainDate = (label) =>
  z.iso
    .date(requiredOr(label, `${label} must be a real date, written YYYY-MM-DD.`))
    .refine((value) => value >= '1900' && value < '3000', `${label} must be between the years 1900 and 2999.`);

export const email = z
  .string(requiredOr('E-mail', 'E-mail must be text.'))
  .trim()
  .max(254, { error: 'E-mail can be at most 254 characters.', abort: true })
  .overwrite(tidyAddress)
  .regex(/^[^\s\p{C}@,;:<>()[\]"\\]+@[\p{L}\p{N}\p{M}-]+(\.[\p{L}\p{N}\p{M}-]+)+$/u, 'Enter an e-mail address such as name@example.com.');

/** A date and time, which comes out in UTC: PostgreSQL refuses some offsets that ISO 8601 allows. */
export const moment = (label) =>
  z.iso
    .datetime({ offset: true, abort: true, error: `${label} must be a date and time with its offset, such as 2027-07-20T09:30:00Z.` })
    .refine((value) => value >= '1900' && value < '3000', `${label} must be between the years 1900 and 2999.`)
    .transform((value) => new Date(value).toISOString());

/** When something that waited on a device was written. */
export const writtenAt = moment('Time written').nullish();

export const version = z.int(requiredOr('Version', 'Version must be a whole number.')).min(0, 'Version must be a whole number.');

export const clientId = uuid('Id').optional();

const limitMessage = `Limit must be a whole number from 1 to ${PAGE_SIZE.max}.`;
export const pageFields = {
  cursor: z.string('Cursor is not valid.').max(500, 'Cursor is not valid.').optional(),
  limit: z.coerce.number(limitMessage).int(limitMessage).min(1, limitMessage).max(PAGE_SIZE.max, limitMessage).default(PAGE_SIZE.default),
};
export const pageQuerySchema = z.object(pageFields);

/** The first message for each field, keyed by its dotted path. */
export function fieldErrors(zodError) {
  const messages = {};
  for (const issue of zodError.issues) messages[issue.path.join('.') || 'body'] ??= issue.message;
  return messages;
}

export function parse(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw errors.invalidInput({ fields: fieldErrors(result.error) });
  return result.data;
}
