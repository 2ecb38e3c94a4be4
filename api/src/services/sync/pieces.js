// The server's half of domain/sync.js.
import { hash } from 'node:crypto';
import { cutLists, TAG_LENGTH } from '@teamcase/domain/sync';

const USUAL_PIECES = 100;

/** A piece ends at a record whose id says so, not at a count, so that adding or removing a record changes one piece and no other. */
function cutIntoPieces(records) {
  const usualLength = 2 ** Math.max(0, Math.ceil(Math.log2(records.length / USUAL_PIECES)));
  const pieces = [[]];
  for (const record of records) {
    pieces.at(-1).push(record);
    if (usualLength === 1 || Number.parseInt(record.id.slice(-4), 16) % usualLength === 0) pieces.push([]);
  }
  return pieces.filter((piece) => piece.length > 0);
}

/**
 * The value with each piece as its place among the `held` tags, or else as `[tag, records]`. Once `room.characters` are spent, further
 * pieces are null, and the device asks again. `room.records` counts the work.
 */
export function leaveOutHeld(value, held, room) {
  const places = new Map(Array.from({ length: held.length / TAG_LENGTH }, (_, at) => [held.slice(at * TAG_LENGTH, (at + 1) * TAG_LENGTH), at]));
  return cutLists(value, (records) =>
    cutIntoPieces(records).map((piece) => {
      const text = JSON.stringify(piece);
      const tag = hash('sha1', text, 'base64url').slice(0, TAG_LENGTH);
      room.records -= piece.length;
      if (places.has(tag)) return places.get(tag);
      if (room.characters <= 0) return null;
      room.characters -= text.length;
      return [tag, piece];
    })
  );
}
