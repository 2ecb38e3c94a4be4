// Writes replies as JSON. The bytes of a shared record are made once, however many lists hold it: see "Speed tricks" in
// docs/performance.md.
import { deepFreeze } from '../support/deepFreeze.js';

// Not enumerable, so a changed copy does not inherit it.
const KEPT = Symbol('kept JSON');

// A small Buffer would keep alive the whole pool that it is cut from.
const encoder = new TextEncoder();

/** Makes a record safe for many requests to share. */
export const shareRecord = (record) => deepFreeze(Object.defineProperty(record, KEPT, { value: { bytes: undefined } }));

/** The records of a page, as its reply shows them. */
export const recordsOfPage = ({ data, extrasOf }) => (extrasOf ? data.map((record) => ({ ...record, ...extrasOf(record) })) : data);

const isSharedList = (data) => Array.isArray(data) && data.length > 0 && data.every((item) => item?.[KEPT]);

/** Without the closing brace, so that extras can follow. */
const bytesOf = (record) => (record[KEPT].bytes ??= encoder.encode(JSON.stringify(record).slice(0, -1)));

function chunksOf(record, extras, after) {
  if (Object.keys(extras).some((name) => Object.hasOwn(record, name))) return [Buffer.from(JSON.stringify({ ...record, ...extras }) + after)];
  const added = JSON.stringify(extras).slice(1, -1);
  return [bytesOf(record), Buffer.from(`${added && ','}${added}}${after}`)];
}

/** The body of a success. `rest` holds what a page adds, such as `nextCursor`. */
export function successJson({ data = null, extrasOf, ...rest }) {
  if (!isSharedList(data)) return Buffer.from(JSON.stringify({ ok: true, ...rest, data: recordsOfPage({ data, extrasOf }) }));
  const chunks = [Buffer.from(`${JSON.stringify({ ok: true, ...rest }).slice(0, -1)},"data":[`)];
  data.forEach((record, index) => chunks.push(...chunksOf(record, extrasOf?.(record) ?? {}, index < data.length - 1 ? ',' : ']}')));
  return Buffer.concat(chunks);
}
