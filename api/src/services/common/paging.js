import { invalidField } from '@teamcase/domain/errors';
import * as z from 'zod';

/** Parts of a cursor, as they come back from JSON. */
export const cursorParts = {
  time: z.iso.datetime({ precision: 3 }).refine((value) => value >= '0001'),
  date: z.iso.date().refine((value) => value >= '0001'),
  count: z.int32(),
  id: z.guid(),
};

/** The schema of a cursor with these parts. Make it once, since that takes longer than checking a cursor. */
export const cursorOf = (...parts) => z.tuple(parts);

/** The sort key inside a cursor, checked against its `schema`; undefined on the first page. */
export function readCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'Cursor is not valid. Pass the nextCursor of the previous page, with the same sort.');
  }
}

/** Makes a page from up to `limit + 1` records: the extra one only shows that more follow. */
export function toPage(records, limit, keyOf) {
  const data = records.slice(0, limit);
  return { data, nextCursor: records.length > limit ? Buffer.from(JSON.stringify(keyOf(data.at(-1)))).toString('base64url') : null };
}
