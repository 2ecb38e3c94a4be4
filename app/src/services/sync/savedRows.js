// How one read lies on the device. Its row's key says whose it is, its revision, its size and when it was last shown, so that listing
// the keys is all the index that there is. Long lists keep their pieces in rows of their own: a tick rewrites one, however many there are.
import { hashKey } from '@tanstack/react-query';
import { v5 as nameToId } from 'uuid';
import { cutLists, joinLists } from '@teamcase/domain/sync';
import { notePiece, piecesOf } from './pieces';
import { isOfCase, READS } from './reads';

const LONGEST_INLINE_LIST = 100;
const pieceSizes = new WeakMap();
const sizeOf = (value) => JSON.stringify(value).length;

/** Keys are not sealed, so filters are hashed. */
export const slotOf = ([name, argument]) => `${name}/${isOfCase(name) ? argument : nameToId(hashKey([argument]), nameToId.URL)}`;

const keyOf = ({ slot, revision, size, shownAt }) => [slot, revision ?? '', size, shownAt].join('/');

const pieceKeyOf = (slot, tag) => `${slot}/piece/${tag}`;

/** The `entries` that a shelf's keys describe, by slot, and the `stray` keys that belong to none. */
export function readIndex(keys) {
  const entries = new Map();
  const others = [];
  for (const key of keys) {
    const [name, id, revision, size, shownAt] = key.split('/');
    const slot = `${name}/${id}`;
    if (!READS[name] || !shownAt || entries.has(slot)) {
      others.push(key);
      continue;
    }
    const caseId = isOfCase(name) ? id : undefined;
    entries.set(slot, { key, slot, name, caseId, revision: revision || undefined, size: Number(size), shownAt: Number(shownAt), tags: new Set() });
  }
  const stray = [];
  for (const key of others) {
    const [slot, tag] = key.split('/piece/');
    if (tag && entries.has(slot)) entries.get(slot).tags.add(tag);
    else stray.push(key);
  }
  return { entries, stray };
}

/** `{ caseId, entries, size, shownAt }` of each case that has a part among the entries, by id. */
export function groupByCase(entries) {
  const cases = new Map();
  for (const entry of entries) {
    const { caseId, size, shownAt } = entry;
    if (!cases.has(caseId)) cases.set(caseId, { caseId, entries: [], size: 0, shownAt: 0 });
    const sum = cases.get(caseId);
    sum.entries.push(entry);
    sum.size += size;
    sum.shownAt = Math.max(sum.shownAt, shownAt);
  }
  return cases;
}

export const keysOf = ({ key, slot, tags }) => [key, ...[...tags].map((tag) => pieceKeyOf(slot, tag))];

/** The `entry` of a read, and the `rows` to write for it, given the entry that it had `before`. */
export function toRows({ queryKey, data, revision, shownAt }, before) {
  const [name, argument] = queryKey;
  const entry = { slot: slotOf(queryKey), name, caseId: isOfCase(name) ? argument : undefined, revision, shownAt, size: 0, tags: new Set() };
  const rows = [];
  function storeApart(piece) {
    if (!pieceSizes.has(piece)) pieceSizes.set(piece, sizeOf(piece.rows));
    entry.size += pieceSizes.get(piece);
    entry.tags.add(piece.tag);
    if (!before?.tags.has(piece.tag)) rows.push([pieceKeyOf(entry.slot, piece.tag), piece.rows]);
    return [piece.tag];
  }
  const cut = (records) =>
    piecesOf(records).map((piece) => (piece.tag && records.length > LONGEST_INLINE_LIST ? storeApart(piece) : [piece.tag, piece.rows]));
  const head = { argument, value: cutLists(data, cut) };
  entry.size += sizeOf(head);
  entry.key = keyOf(entry);
  return { entry, rows: [...rows, [entry.key, head]] };
}

/** `{ argument, data }` from a Map of stored rows, or undefined when some are missing, as they are after another tab has replaced them. */
export function fromRows(entry, stored) {
  const head = stored.get(entry.key);
  let isWhole = !!head;
  const data = joinLists(head?.value, ([tag, rows = stored.get(pieceKeyOf(entry.slot, tag))]) => {
    isWhole &&= !!rows;
    return rows ? notePiece(tag, rows).rows : [];
  });
  return isWhole ? { argument: head.argument, data } : undefined;
}
