// Writes replies as JSON, exactly as JSON.stringify would. The text of a shared record is made once, however many lists hold it: see
// "Speed tricks" in docs/performance.md.
import { deepFreeze } from '../support/deepFreeze.js';

// Not enumerable, so a changed copy does not inherit it.
const KEPT = Symbol('kept JSON');

const keeping = (record, text) => Object.defineProperty(record, KEPT, { value: { text, lastExtras: undefined, lastShown: undefined } });

/** Makes a record safe for many requests to share. */
export const shareRecord = (record) => deepFreeze(keeping(record));

const itemText = (item) => (item?.[KEPT] ? (item[KEPT].text ??= JSON.stringify(item)) : (JSON.stringify(item) ?? 'null'));

const joinObjects = (first, second) => (second === '{}' ? first : `${first.slice(0, -1)},${second.slice(1)}`);

/** `{ ...record, ...extras }`. For a shared record that is shared too, and the extras are frozen with it. */
export function withExtras(record, extras) {
  const kept = record[KEPT];
  if (!kept || Object.keys(extras).some((name) => Object.hasOwn(record, name))) return { ...record, ...extras };
  const text = JSON.stringify(extras);
  if (kept.lastExtras !== text) {
    kept.lastExtras = text;
    kept.lastShown = Object.freeze(keeping({ ...record, ...deepFreeze(extras) }, joinObjects(itemText(record), text)));
  }
  return kept.lastShown;
}

const dataText = (data) => (Array.isArray(data) ? `[${data.map(itemText).join(',')}]` : itemText(data));

/** The body of a success. `rest` holds what a page adds, such as `nextCursor`. */
export const successJson = ({ data = null, ...rest }) => joinObjects(JSON.stringify({ ok: true, ...rest }), `{"data":${dataText(data)}}`);
