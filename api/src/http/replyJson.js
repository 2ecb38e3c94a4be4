// Writes replies as JSON, exactly as JSON.stringify would. The text of a shared record is made once, however many lists hold it: see
// "Speed tricks" in docs/performance.md.
import { deepFreeze } from '../support/deepFreeze.js';

// Neither is enumerable, so a changed copy does not inherit it.
const KEPT = Symbol('kept JSON');
const PARTS = Symbol('shared record and extras');

/** Makes a record safe for many requests to share. */
export const shareRecord = (record) => deepFreeze(Object.defineProperty(record, KEPT, { value: { text: undefined } }));

/** `{ ...record, ...extras }`, which for a shared record is frozen and keeps the use of its JSON. */
export function withExtras(record, extras) {
  const shown = { ...record, ...extras };
  if (!record[KEPT] || Object.keys(extras).some((name) => Object.hasOwn(record, name))) return shown;
  return Object.freeze(Object.defineProperty(shown, PARTS, { value: [record, { ...extras }] }));
}

const joinObjects = (first, second) => (second === '{}' ? first : `${first.slice(0, -1)},${second.slice(1)}`);

function itemText(item) {
  if (item?.[KEPT]) return (item[KEPT].text ??= JSON.stringify(item));
  if (item?.[PARTS]) return joinObjects(itemText(item[PARTS][0]), JSON.stringify(item[PARTS][1]));
  return JSON.stringify(item) ?? 'null';
}

const dataText = (data) => (Array.isArray(data) ? `[${data.map(itemText).join(',')}]` : itemText(data));

/** The body of a success. `rest` holds what a page adds, such as `nextCursor`. */
export const successJson = ({ data = null, ...rest }) => joinObjects(JSON.stringify({ ok: true, ...rest }), `{"data":${dataText(data)}}`);
