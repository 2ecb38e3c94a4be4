// How a device reads. Each list of records in a reply is cut into pieces, and each piece is named by a tag, which is a hash of its content.
// The device sends the tags that it holds, and gets only the other pieces. Nothing depends on a clock or a sequence, so neither a
// transaction that commits late nor a server that was restored from a backup can make it miss a change.
import * as z from 'zod';
import { text, uuid } from './fields.js';
import { mediaVariantSchema } from './media.js';

export const TAG_LENGTH = 8;
/** As a read's id, it stands for that of the read before. */
export const SAME_ID = 'same';
export const LINES_TYPE = 'application/x-ndjson';
export const SYNC_LIMITS = { reads: 200, copiedCases: 400, copiedParts: 20, rows: 20_000, myOpenCases: 1000, otherCases: 300, addresses: 200 };

const read = z.object(
  {
    route: text('Route', 100),
    id: z.union([uuid('Id'), z.literal(SAME_ID)], 'Id is not a valid id.').optional(),
    query: z.record(z.string(), z.string('Each value of a query must be text.'), 'Query must be an object.').optional(),
    rows: z.int('Rows must be a whole number.').min(1, 'Rows must be at least 1.').max(SYNC_LIMITS.rows, 'Too many rows were asked for.').optional(),
    held: z.string('Held must be text.').optional(),
  },
  'Each read must be an object.'
);
export const syncSchema = z.object({
  reads: z.array(read, 'Reads must be a list.').max(SYNC_LIMITS.reads, `At most ${SYNC_LIMITS.reads} reads can be made at once.`),
});

const part = read.pick({ route: true, rows: true }).refine(({ route }) => route.startsWith('/cases/:id'), 'Each route must begin with /cases/:id.');
export const copyCasesSchema = z.object({
  ids: z.array(uuid('Case'), 'Ids must be a list.').max(SYNC_LIMITS.copiedCases, `At most ${SYNC_LIMITS.copiedCases} cases can be named.`),
  reads: z.array(part, 'Reads must be a list.').max(SYNC_LIMITS.copiedParts, `At most ${SYNC_LIMITS.copiedParts} reads can be made of each case.`),
  characters: z.int('Characters must be a whole number.').min(1, 'Characters must be at least 1.').optional(),
});

export const heldCasesQuerySchema = z.object({
  also: z
    .string('Also must be ids with commas between them.')
    .transform((ids) => ids.split(','))
    .pipe(z.array(uuid('Case')).max(SYNC_LIMITS.otherCases, `At most ${SYNC_LIMITS.otherCases} cases can be named.`))
    .optional(),
});

export const addressesSchema = mediaVariantSchema.extend({
  ids: z.array(uuid('Item'), 'Ids must be a list.').max(SYNC_LIMITS.addresses, `At most ${SYNC_LIMITS.addresses} items can be named.`),
});

function replaceWithin(value, isWanted, replace) {
  if (isWanted(value)) return replace(value);
  const within = (part) => replaceWithin(part, isWanted, replace);
  if (Array.isArray(value)) return value.map(within);
  if (!value || typeof value !== 'object' || value.toJSON) return value;
  return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, within(part)]));
}

/** The value, with `{ pieces: cut(records) }` in place of each list of records, however deep it lies. */
export const cutLists = (value, cut) =>
  replaceWithin(
    value,
    (part) => Array.isArray(part) && part[0]?.id,
    (records) => ({ pieces: cut(records) })
  );

/** The reverse of `cutLists`. `open(piece)` gives a piece's records. */
export const joinLists = (value, open) =>
  replaceWithin(
    value,
    (part) => Array.isArray(part?.pieces),
    ({ pieces }) => pieces.flatMap(open)
  );
