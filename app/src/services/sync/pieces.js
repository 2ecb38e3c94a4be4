// The device's half of domain/sync.js. Records are replaced and never changed, so a run of the very records that came as one piece is
// still that piece, and one that was edited on the device has lost its tag by itself.
import { replaceEqualDeep } from '@tanstack/react-query';
import { cutLists } from '@teamcase/domain/sync';

const byFirstRecord = new WeakMap();

export function notePiece(tag, rows) {
  const piece = { tag, rows };
  if (tag) byFirstRecord.set(rows[0], piece);
  return piece;
}

/** A list of records as `{ tag, rows }` pieces. Those that the server did not send as they are have no tag. */
export function piecesOf(records) {
  const pieces = [];
  for (let at = 0; at < records.length;) {
    const piece = byFirstRecord.get(records[at]);
    const isWhole = piece?.rows.every((row, offset) => row === records[at + offset]);
    if (isWhole) pieces.push(piece);
    else if (pieces.at(-1)?.tag === null) pieces.at(-1).rows.push(records[at]);
    else pieces.push({ tag: null, rows: [records[at]] });
    at += isWhole ? piece.rows.length : 1;
  }
  return pieces;
}

/** What a read holds: its tagged `pieces`, and `adopt(tag, rows)`, which makes a new piece of them that keeps the records that are unchanged. */
export function holdingsOf(data) {
  const all = [];
  cutLists(data, (records) => all.push(...piecesOf(records)));
  let byId;
  function adopt(tag, rows) {
    byId ??= new Map(all.flatMap((piece) => piece.rows).map((row) => [row.id, row]));
    return notePiece(
      tag,
      rows.map((row) => (byId.has(row.id) ? replaceEqualDeep(byId.get(row.id), row) : row))
    );
  }
  return { pieces: all.filter(({ tag }) => tag), adopt };
}
